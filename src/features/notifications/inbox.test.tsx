import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createEstate,
  createResidentWithHome,
  joinHome,
  listDocuments,
  office,
  type ResidentWithHome,
  waitForDocument,
} from '@tests/support';
import { buildNotification, storeNotifications } from '@tests/support/notifications';
import {
  createPhone,
  getDeliveredCount,
  launchAs,
  openLink,
  pressControl,
  setAppState,
  waitForAbsence,
} from '@tests/support/phone';

function storeUnreadNotifications(resident: ResidentWithHome, count: number) {
  return storeNotifications(
    Array.from({ length: count }, (_, index) =>
      buildNotification(resident, { title: `Carrier ${index}`, createdAt: Date.now() - index * 1000 }),
    ),
  );
}

describe('the inbox', () => {
  test('words each notification and names its home', async () => {
    const resident = await createResidentWithHome();
    await storeNotifications([
      buildNotification(resident, { eventType: 'invoice_issued', title: '2027-01' }),
      buildNotification(resident, { eventType: 'office_message_received', title: '' }),
      buildNotification(resident, {
        eventType: 'announcement_published',
        title: 'Pool closed',
        unitId: null,
        read: true,
      }),
    ]);
    await launchAs(resident);

    await pressControl('Inbox, 2 unread');

    for (const name of [
      /^Unread, New invoice, Fees for January 2027, Suan Rim Nam · A-1203,/,
      /^Unread, New message from the office, Sent a photo,/,
      /^New announcement, Pool closed, Suan Rim Nam,/,
    ]) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('marks one notification read without opening it', async () => {
    const resident = await createResidentWithHome();
    const invoiceNotification = buildNotification(resident, { eventType: 'invoice_issued', title: '2027-01' });
    await storeNotifications([invoiceNotification, buildNotification(resident)]);
    await launchAs(resident);

    await pressControl('Inbox, 2 unread');
    await pressControl('Mark as read: New invoice');

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
    await waitForDocument(`notifications/${invoiceNotification.id}`, ({ read }) => read);
  });

  test('reads 10 notifications for the bell and one page for the list', async () => {
    const resident = await createResidentWithHome();
    await storeUnreadNotifications(resident, 45);
    await launchAs(resident);

    await pressControl('Inbox, 9+ unread');
    await screen.findByText('Delivered by Carrier 0');

    expect(getDeliveredCount('notifications')).toBe(10 + 20);
  });

  test('marks all read, also beyond the loaded page', async () => {
    const resident = await createResidentWithHome();
    await storeUnreadNotifications(resident, 40);
    await launchAs(resident);

    await pressControl(/^Inbox/);
    await pressControl('Mark all as read');

    await screen.findByText('All marked as read');
    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
    expect(await listDocuments('notifications', { userId: resident.userId, read: false })).toEqual([]);
  });

  test('switches to the home of a row, opens its item and returns to the inbox', async () => {
    const resident = await createResidentWithHome();
    const otherEstate = await createEstate({ name: 'Baan Lamduan', unitLabel: '88/14' });
    await joinHome(resident, otherEstate.unitId);
    await office.publishAnnouncement({ projectId: otherEstate.projectId, title: 'Gate repair' });
    await launchAs(resident);

    await pressControl('Inbox, 1 unread');
    await pressControl(/^Unread, New announcement, Gate repair, Baan Lamduan/);

    expect(await screen.findByRole('heading', { name: 'Gate repair' })).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  test.each([
    ['hangs', () => new Promise<never>(() => {})],
    ['rejects', () => Promise.reject(new Error('The gateway is unavailable.'))],
  ])('works while the push gateway %s', async (_fault, implementation) => {
    const resident = await createResidentWithHome();
    await storeUnreadNotifications(resident, 1);
    const phone = createPhone();
    for (const method of Object.values(phone.pushGateway).filter(jest.isMockFunction))
      method.mockImplementation(implementation);
    await launchAs(resident, phone);

    await pressControl('Inbox, 1 unread');
    await pressControl('Mark all as read');

    expect(await screen.findByText('All marked as read')).toBeOnTheScreen();
  });
});

describe('the preferences', () => {
  test('store one switch and keep the default of the other channel', async () => {
    const resident = await createResidentWithHome();
    await launchAs(resident);
    await openLink('chaikha://notification-settings');

    fireEvent(await screen.findByLabelText('E-mail: Packages'), 'valueChange', false);

    const user = await waitForDocument(`users/${resident.userId}`, (document) => document.notificationPreferences);
    expect(user.notificationPreferences).toEqual({ package: { isAlertEnabled: true, isEmailEnabled: false } });
    await waitFor(() => expect(screen.getByLabelText('E-mail: Packages').props.value).toBe(false));
  });

  test('link to the phone’s Settings until a denied permission is granted there', async () => {
    const phone = createPhone();
    phone.push.permission = 'denied';
    await launchAs(await createResidentWithHome(), phone);
    await openLink('chaikha://notification-settings');

    await pressControl('Open Settings');
    setAppState('background');
    phone.push.permission = 'granted';
    setAppState('active');

    expect(phone.system.openSettings).toHaveBeenCalled();
    await waitForAbsence('Phone alerts are off');
  });
});
