import { screen, waitFor } from '@testing-library/react-native';

import { createEstate, createResidentWithHome, getDocument, joinHome, office } from '@tests/support';
import { injectFault, launchAs, openLink, type Phone, pressControl, typeInto } from '@tests/support/phone';

/** The first home, A-1203, is the selected one. */
async function createResidentWithTwoHomes() {
  const resident = await createResidentWithHome(await createEstate({ name: 'Suan Rim Nam', unitLabel: 'A-1203' }));
  const { unitId } = await createEstate({ name: 'Baan Chan', unitLabel: '88/12' });
  return { resident, secondHome: { unitId, membershipId: await joinHome(resident, unitId, { role: 'tenant' }) } };
}

async function leaveOpenHome() {
  await pressControl('Leave this home');
  await pressControl('Leave');
}

const getStoredText = (phone: Phone) => [...phone.storage.items.values()].join();

describe('leaving', () => {
  test('a home that is not selected returns to My homes, also when the response is lost', async () => {
    const { resident, secondHome } = await createResidentWithTwoHomes();
    await launchAs(resident);
    await pressControl('Settings', 'tab');
    await pressControl('2 homes');
    await pressControl(/Baan Chan/);
    injectFault('deleteMembership', 'drop_response');

    await leaveOpenHome();

    expect(await screen.findByRole('heading', { name: 'My homes' })).toBeOnTheScreen();
    expect(screen.queryByText('Baan Chan')).toBeNull();
    expect(await getDocument(`memberships/${secondHome.membershipId}`)).toBeNull();
  });

  test('the selected home erases its cache and draft, and opens the remaining home', async () => {
    const { resident } = await createResidentWithTwoHomes();
    const invoice = await office.issueInvoice({ unitId: resident.unitId });
    const phone = await launchAs(resident);
    await openLink('chaikha://report-payment');
    await typeInto('Amount', '742.50');
    await phone.waitForStoredText('742.50');
    await phone.launch(`chaikha://homes/${resident.membershipId}`);

    await leaveOpenHome();

    expect(await screen.findByRole('button', { name: 'Switch home: Baan Chan · 88/12' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(getStoredText(phone)).not.toMatch(new RegExp(`${invoice.id}|${resident.unitId}|742\\.50`)),
    );
  });

  test('the last home returns to Join Home', async () => {
    const resident = await createResidentWithHome();
    await launchAs(resident);
    await openLink(`chaikha://homes/${resident.membershipId}`);

    await leaveOpenHome();

    expect(await screen.findByText('Enter your invitation code')).toBeOnTheScreen();
  });
});

describe('when the office ends a membership', () => {
  test('an open invoice of that home closes, and its cache is erased', async () => {
    const { resident } = await createResidentWithTwoHomes();
    const invoice = await office.issueInvoice({ unitId: resident.unitId });
    const phone = await launchAs(resident);
    await openLink(`chaikha://invoices/${invoice.id}`);
    await phone.waitForStoredText(invoice.id);

    await office.endMembership({ membershipId: resident.membershipId });

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
    await waitFor(() => expect(getStoredText(phone)).not.toContain(invoice.id));
  });

  test('an edited form of that home closes without asking', async () => {
    const { resident } = await createResidentWithTwoHomes();
    await office.issueInvoice({ unitId: resident.unitId });
    await launchAs(resident);
    await openLink('chaikha://report-payment');
    await typeInto('Amount', '742.50');

    await office.endMembership({ membershipId: resident.membershipId });

    expect(await screen.findByRole('button', { name: 'Switch home: Baan Chan · 88/12' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  test('an edited form of the last home gives way to Join Home, and its draft is erased', async () => {
    const resident = await createResidentWithHome();
    await office.issueInvoice({ unitId: resident.unitId });
    const phone = await launchAs(resident);
    await openLink('chaikha://report-payment');
    await typeInto('Amount', '742.50');
    await phone.waitForStoredText('742.50');

    await office.endMembership({ membershipId: resident.membershipId });

    expect(await screen.findByText('Enter your invitation code')).toBeOnTheScreen();
    await waitFor(() => expect(getStoredText(phone)).not.toContain('742.50'));
  });

  test('Back from an account screen leads to Join Home when it was the last one', async () => {
    const resident = await createResidentWithHome();
    const phone = await launchAs(resident);
    await phone.waitForStoredText(resident.membershipId);
    await openLink('chaikha://delete-account');
    await screen.findByText('What stays');

    await office.endMembership({ membershipId: resident.membershipId });
    await waitFor(() => expect(getStoredText(phone)).not.toContain(resident.membershipId));
    await pressControl('Back');

    expect(await screen.findByText('Enter your invitation code')).toBeOnTheScreen();
  });
});

describe('people in this home', () => {
  test('a request to remove someone opens that home’s office chat with the message written', async () => {
    const { resident, secondHome } = await createResidentWithTwoHomes();
    await createResidentWithHome({ unitId: secondHome.unitId, displayName: 'Anan S.', role: 'owner' });
    await launchAs(resident);
    await openLink(`chaikha://homes/${secondHome.membershipId}`);

    await pressControl('Ask to remove Anan S.');

    expect(await screen.findByDisplayValue(/^Please remove Anan S\. from 88\/12\./)).toBeOnTheScreen();
    expect(screen.getByText('Baan Chan · 88/12')).toBeOnTheScreen();
  });

  test('Retry after a failure lists the names and roles', async () => {
    const resident = await createResidentWithHome({ role: 'owner' });
    await createResidentWithHome({ unitId: resident.unitId, displayName: 'Anan S.', role: 'tenant' });
    await launchAs(resident);
    injectFault('listHomeMembers', 'drop_request');
    await openLink(`chaikha://homes/${resident.membershipId}`);

    await pressControl('Retry');

    expect(await screen.findByText('Mali S. (you)')).toBeOnTheScreen();
    expect(screen.getByText('Anan S.')).toBeOnTheScreen();
    expect(screen.getByText('Tenant')).toBeOnTheScreen();
  });
});
