import { getOfficeChatId } from '@chaikha/domain';
import { screen } from '@testing-library/react-native';

import {
  createEstate,
  createResidentWithHome,
  joinHome,
  office,
  type ResidentWithHome,
  updateDocument,
  waitForDocument,
} from '@tests/support';
import { buildNotification, storeNotifications } from '@tests/support/notifications';
import { closeApp, createPhone, launchAs, openLink, pressControl, setAppState, typeInto } from '@tests/support/phone';
import { enterPin } from '@tests/support/phone/lock';

const FIRST_HOME_NAME = 'Suan Rim Nam · A-1203';
const SECOND_HOME_NAME = 'Baan Lamduan · 88/14';

/** Joins a second home, and returns the push for a package that waits there. */
async function createSecondHomePush(resident: ResidentWithHome) {
  const estate = await createEstate({ name: 'Baan Lamduan', unitLabel: '88/14' });
  await joinHome(resident, estate.unitId);
  const { id: refId } = await office.logPackage({ unitId: estate.unitId, carrier: 'DHL', isImported: true });
  return buildNotification({ ...resident, ...estate }, { refId });
}

async function tapSecondHomePushInEditedForm() {
  const resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId, isImported: true });
  const payload = await createSecondHomePush(resident);
  const phone = await launchAs(resident);
  await openLink('chaikha://report-payment');
  await typeInto(/amount/i, '700');
  await phone.push.tap(payload);
}

const findPackageScreen = () => screen.findByRole('heading', { name: 'DHL' });

describe('a tap', () => {
  test('closes the selected home’s screens, switches home and opens the item', async () => {
    const resident = await createResidentWithHome();
    const payload = await createSecondHomePush(resident);
    const phone = await launchAs(resident);
    await openLink('chaikha://payment-reports');
    await screen.findByText(FIRST_HOME_NAME);

    await phone.push.tap(payload);

    await findPackageScreen();
    expect(screen.getByText(SECOND_HOME_NAME)).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('switches home only once an edited form has been discarded', async () => {
    await tapSecondHomePushInEditedForm();

    await screen.findByText('Discard your changes?');
    expect(screen.getByText(FIRST_HOME_NAME, { includeHiddenElements: true })).toBeOnTheScreen();
    await pressControl('Discard');
    expect(await findPackageScreen()).toBeOnTheScreen();
  });

  test('is dropped when the resident keeps editing', async () => {
    await tapSecondHomePushInEditedForm();

    await pressControl('Keep editing');
    await pressControl('Back');
    await pressControl('Discard');

    expect(await screen.findByRole('button', { name: `Switch home: ${FIRST_HOME_NAME}` })).toBeOnTheScreen();
  });

  test('opens the item from a cold start', async () => {
    const resident = await createResidentWithHome();
    const payload = await createSecondHomePush(resident);
    const phone = await launchAs(resident);
    await phone.waitForStoredText('Baan Lamduan');
    await closeApp();

    await phone.push.tap(payload);
    await phone.launch();

    expect(await findPackageScreen()).toBeOnTheScreen();
  });

  test('waits until the app is unlocked', async () => {
    const resident = await createResidentWithHome();
    const payload = await createSecondHomePush(resident);
    const phone = await launchAs(resident);
    await openLink('chaikha://app-lock');
    await pressControl(/Unlock with 6 digits/, 'radio');
    await enterPin('482913');
    await enterPin('482913');
    await screen.findByText('App lock is on');
    await phone.launch();
    await screen.findByRole('button', { name: '4' });

    await phone.push.tap(payload);

    expect(screen.queryByText(/Baan Lamduan/, { includeHiddenElements: true })).toBeNull();
    await enterPin('482913');
    expect(await findPackageScreen()).toBeOnTheScreen();
  });

  test('says that a deleted item is no longer available', async () => {
    const resident = await createResidentWithHome();
    const phone = await launchAs(resident);

    await phone.push.tap(buildNotification(resident, { refId: 'deleted' }));

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('explains a home that the user has left', async () => {
    const resident = await createResidentWithHome();
    const phone = await launchAs(resident);

    await phone.push.tap(buildNotification(resident, { unitId: 'ended-unit' }));

    expect(await screen.findByText('You no longer have this home')).toBeOnTheScreen();
  });

  test('explains a payload that is malformed or another user’s', async () => {
    const resident = await createResidentWithHome();
    const phone = await launchAs(resident);
    const payloads = [
      undefined,
      { ...buildNotification(resident), kind: 'unknown' },
      buildNotification(resident, { refId: '../settings' }),
      buildNotification(resident, { userId: 'other-user' }),
    ];

    for (const payload of payloads) {
      await phone.push.tap(payload);

      expect(await screen.findByText('This notification can’t be opened')).toBeOnTheScreen();
      await pressControl('OK');
    }
  });
});

describe('an alert', () => {
  test('is not shown for a kind that is turned off', async () => {
    const resident = await createResidentWithHome();
    await updateDocument(`users/${resident.userId}`, {
      notificationPreferences: { package: { isAlertEnabled: false, isEmailEnabled: true } },
    });
    const phone = await launchAs(resident);

    await phone.push.receive(buildNotification(resident, { eventType: 'package_arrived' }));
    await phone.push.receive(buildNotification(resident, { eventType: 'booking_approved' }));

    expect(phone.push.listAlerts()).toMatchObject([{ title: 'Booking approved' }]);
  });

  test('is not shown for the visible office chat, whose notification becomes read', async () => {
    const resident = await createResidentWithHome();
    const refId = getOfficeChatId(resident.membershipId);
    const notification = buildNotification(resident, { eventType: 'office_message_received', refId });
    const phone = await launchAs(resident);
    await openLink('chaikha://office-chat');

    await storeNotifications([notification]);
    await waitForDocument(`notifications/${notification.id}`, ({ read }) => read);
    await phone.push.receive(notification);

    expect(phone.pushGateway.showAlert).not.toHaveBeenCalled();
  });

  test('is shown for the open office chat while the app is in the background', async () => {
    const resident = await createResidentWithHome();
    const refId = getOfficeChatId(resident.membershipId);
    const phone = await launchAs(resident);
    await openLink('chaikha://office-chat');
    setAppState('background');

    await phone.push.receive(buildNotification(resident, { eventType: 'office_message_received', refId }));

    expect(phone.push.listAlerts()).toMatchObject([{ title: 'New message from the office' }]);
  });

  test('of the previous user is neither kept nor shown after another user signs in', async () => {
    const previousUser = await createResidentWithHome();
    const nextUser = await createResidentWithHome({ unitId: previousUser.unitId });
    const phone = await launchAs(previousUser);
    await phone.push.receive(buildNotification(previousUser));
    expect(phone.push.listAlerts()).toHaveLength(1);

    await previousUser.signOutDevice({ deviceId: phone.pushGateway.register.mock.calls[0][0] });
    await phone.signIn(nextUser);
    await screen.findByRole('button', { name: 'Inbox' });
    await phone.push.receive(buildNotification(previousUser));

    expect(phone.push.listAlerts()).toEqual([]);
  });
});

describe('the permission prompt', () => {
  async function launchWithUndeterminedPermission() {
    const phone = createPhone();
    phone.push.permission = 'undetermined';
    await phone.launch();
    await phone.signIn(await createResidentWithHome());
    await screen.findByText('Know when something arrives');
    return phone;
  }

  test('gives the reason before it asks the system', async () => {
    const phone = await launchWithUndeterminedPermission();
    expect(phone.pushGateway.requestPermission).not.toHaveBeenCalled();

    await pressControl('Turn on');

    expect(phone.pushGateway.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('does not return after "Not now"', async () => {
    const phone = await launchWithUndeterminedPermission();
    await pressControl('Not now');
    await phone.waitForStoredText('notificationPermission');

    await phone.launch('chaikha://notification-settings');

    await screen.findByText('Phone alerts are off');
    expect(screen.queryByText('Know when something arrives')).toBeNull();
  });
});
