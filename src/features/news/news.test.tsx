import { MINUTE_MS } from '@chaikha/domain';
import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/api';
import { createDocuments, createEstate, createResidentWithHome, office, type ResidentWithHome } from '@tests/support';
import { getDeliveredCount, launchAs, openLink, pressControl } from '@tests/support/phone';

describe('announcements', () => {
  const REGULATION_BODY = '1. No <b>drilling</b> & no {{noise}}.\n\n2. งดใช้เสียงหลัง 22:00 น.';
  let resident: ResidentWithHome;

  beforeAll(async () => {
    resident = await createResidentWithHome();
    const { projectId } = resident;
    await createDocuments(
      'announcements',
      Array.from({ length: PAGE_SIZE + 5 }, (_, index) => ({
        projectId,
        type: 'news',
        title: `Notice ${index}`,
        body: 'Details',
        publishedAt: new Date(Date.now() - (index + 1) * MINUTE_MS),
        isImported: true,
      })),
    );
    await office.publishAnnouncement({
      projectId,
      type: 'regulation',
      title: 'Quiet hours',
      body: REGULATION_BODY,
      isImported: true,
    });
  });

  test('Home reads and shows the latest three, without regulations', async () => {
    await launchAs(resident);

    const titles = await screen.findAllByText(/^(Notice \d+|Quiet hours)$/);

    expect(titles.map(({ props }) => props.children)).toEqual(['Notice 0', 'Notice 1', 'Notice 2']);
    expect(getDeliveredCount('announcements')).toBe(3);
  });

  test('See all reads one page', async () => {
    await launchAs(resident);
    await screen.findByText('Notice 0');

    await pressControl('See all: Announcements');

    await screen.findByText('Notice 3');
    expect(getDeliveredCount('announcements')).toBe(3 + PAGE_SIZE);
  });

  test("a regulation opens with the office's text intact and selectable", async () => {
    await launchAs(resident);
    await pressControl('News');
    await pressControl('Regulations', 'tab');

    await pressControl(/Quiet hours/);

    await screen.findByRole('heading', { name: 'Regulation' });
    expect(await screen.findByText(REGULATION_BODY, { normalizer: (text) => text })).toHaveProp('selectable', true);
  });

  test('a link with a malformed id says that the announcement is unavailable', async () => {
    await launchAs(resident);

    await openLink('chaikha://news/a%2Fb');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('emergency contacts', () => {
  let resident: ResidentWithHome;

  beforeAll(async () => {
    const { unitId } = await createEstate({
      emergencyContacts: [
        { label: 'Police', phone: '191' },
        { label: 'Office', phone: '02-123-4567 ต่อ 12' },
        { label: 'Technician', phone: '081-234-5678, 089-876-5432' },
      ],
    });
    resident = await createResidentWithHome({ unitId });
  });

  test('are one tap from Home and dial after a restart without a network', async () => {
    const phone = await launchAs(resident);
    await phone.waitForStoredText('02-123-4567');
    phone.setOnline(false);
    await phone.launch();

    await pressControl('Emergency Contacts');
    await pressControl(/^Call Police/);
    await pressControl(/^Call Office/);

    expect(phone.system.openUrl.mock.calls).toEqual([['tel:191'], ['tel:+6621234567']]);
  });

  test("a contact's second number has its own button", async () => {
    const phone = await launchAs(resident);
    await pressControl('Emergency Contacts');

    await pressControl('Call 089-876-5432');

    expect(phone.system.openUrl.mock.calls).toEqual([['tel:+66898765432']]);
  });

  test('a device that cannot dial says so and offers to copy the number', async () => {
    const phone = await launchAs(resident);
    phone.system.openUrl.mockRejectedValue(new Error('No app handles tel: links.'));
    await pressControl('Emergency Contacts');

    await pressControl(/^Call Office/);

    expect(await screen.findByText(/can’t make calls, dial this number from another phone/)).toBeOnTheScreen();
    expect(screen.getByText('02-123-4567')).toBeOnTheScreen();
    await pressControl('Copy number');
    await screen.findByText('Number copied');
    expect(phone.system.copyText).toHaveBeenCalledWith('+6621234567');
  });
});
