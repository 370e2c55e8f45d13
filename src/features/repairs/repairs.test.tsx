import { addDays, getBangkokTime, getDateKey, MAX_TEXT_LENGTH } from '@chaikha/domain';
import { screen } from '@testing-library/react-native';

import {
  createEstate,
  createId,
  createResidentWithHome,
  getDocument,
  listDocuments,
  office,
  type ResidentWithHome,
  waitForDocument,
} from '@tests/support';
import { createPickedPhoto, injectFault, launchAs, openLink, pressControl, typeInto } from '@tests/support/phone';

const DESCRIPTION = 'The kitchen tap drips.';

async function createRequester() {
  const { unitId } = await createEstate({ isRepairEnabled: true });
  return createResidentWithHome({ unitId });
}

async function requestRepair(resident: ResidentWithHome, description = DESCRIPTION) {
  const { repairId } = await resident.createRepairRequest({
    repairId: createId(),
    unitId: resident.unitId,
    category: 'plumbing',
    location: 'home',
    description,
    photoKeys: [],
  });
  return repairId;
}

async function openRepairForm() {
  await pressControl('Repairs');
  await pressControl('Request a repair');
}

async function fillRepairForm() {
  await openRepairForm();
  await pressControl('Plumbing', 'radio');
  await typeInto('Describe the problem', DESCRIPTION);
}

describe('the request form', () => {
  test('sends the category, location, description and photos', async () => {
    const resident = await createRequester();
    const phone = await launchAs(resident);
    phone.photoPicker.pick.mockResolvedValue([createPickedPhoto(), createPickedPhoto()]);
    await fillRepairForm();
    await pressControl('Common area', 'radio');
    await pressControl('Add photos');
    await pressControl('Choose from gallery');
    await screen.findByRole('button', { name: 'Remove photo 2' });

    await pressControl('Send request');

    expect(await screen.findByText('Waiting for the office')).toBeOnTheScreen();
    const repairs = await listDocuments('repairRequests', { unitId: resident.unitId });
    expect(repairs).toMatchObject([{ category: 'plumbing', location: 'common_area', description: DESCRIPTION }]);
    expect(repairs[0].photoKeys).toHaveLength(2);
  });

  test('names a missing category, and a blank or overlong description', async () => {
    await launchAs(await createRequester());
    await openRepairForm();
    await typeInto('Describe the problem', ' \n ');

    await pressControl('Send request');

    expect(await screen.findByText('Choose the kind of repair.')).toBeOnTheScreen();
    expect(screen.getByText(/so that the office can send the right person/)).toBeOnTheScreen();
    await typeInto('Describe the problem', 'a'.repeat(MAX_TEXT_LENGTH + 1));
    expect(await screen.findByText(/1 over the limit/)).toBeOnTheScreen();
  });

  test('keeps its input through a dropped request and a restart', async () => {
    const resident = await createRequester();
    const phone = await launchAs(resident);
    await fillRepairForm();
    injectFault('createRepairRequest', 'drop_request');
    await pressControl('Send request');
    await screen.findByText(/couldn’t reach the server/);
    await phone.waitForStoredText(DESCRIPTION);

    await phone.launch();
    await openRepairForm();
    await pressControl('Send request');

    await screen.findByText('Waiting for the office');
    expect(await listDocuments('repairRequests', { unitId: resident.unitId })).toMatchObject([
      { category: 'plumbing', description: DESCRIPTION },
    ]);
  });

  test('shows a request whose response was lost as one success', async () => {
    const resident = await createRequester();
    await launchAs(resident);
    await fillRepairForm();
    injectFault('createRepairRequest', 'drop_response');

    await pressControl('Send request');

    expect(await screen.findByText('Waiting for the office')).toBeOnTheScreen();
    expect(await listDocuments('repairRequests', { unitId: resident.unitId })).toHaveLength(1);
  });
});

describe('a request', () => {
  test("opens from Home and follows the office's changes", async () => {
    const resident = await createRequester();
    const repairId = await requestRepair(resident);
    await launchAs(resident);
    await pressControl(/kitchen tap/);
    const scheduledAt = getBangkokTime(addDays(getDateKey(Date.now()), 3), '14:00');

    await office.setRepairStatus({ repairId, status: 'scheduled', scheduledAt });
    expect(await screen.findByText(/^Scheduled for .*, 14:00$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();

    await office.setRepairStatus({ repairId, status: 'declined', declineReason: 'The tap is private property.' });
    expect(await screen.findByText('The tap is private property.')).toBeOnTheScreen();
  });

  test('is cancelled by its requester while submitted', async () => {
    const resident = await createRequester();
    const repairId = await requestRepair(resident);
    await launchAs(resident);
    await pressControl(/kitchen tap/);

    await pressControl('Cancel request');
    await pressControl('Yes, cancel');

    await screen.findAllByText('Cancelled');
    expect(await getDocument(`repairRequests/${repairId}`)).toMatchObject({ status: 'cancelled' });
  });

  test('takes a rating when done, which a later one replaces', async () => {
    const resident = await createRequester();
    const repairId = await requestRepair(resident);
    await office.setRepairStatus({ repairId, status: 'done' });
    await launchAs(resident);
    await pressControl('Repairs');
    await pressControl(/kitchen tap/);

    await pressControl('2 of 5 stars', 'radio');
    await screen.findByText('Thanks for your rating');
    await pressControl('5 of 5 stars', 'radio');

    await waitForDocument(`repairRequests/${repairId}`, ({ rating }) => rating === 5);
    expect(await screen.findByRole('radio', { name: '5 of 5 stars', checked: true })).toBeOnTheScreen();
  });

  test('offers a housemate neither Cancel nor a rating', async () => {
    const requester = await createRequester();
    const housemate = await createResidentWithHome({ unitId: requester.unitId });
    const repairId = await requestRepair(requester);
    await launchAs(housemate);

    await pressControl(/kitchen tap/);
    await screen.findByText('Waiting for the office');
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();

    await office.setRepairStatus({ repairId, status: 'done' });
    await screen.findAllByText('Done');
    expect(screen.queryByRole('radio', { name: /stars/ })).toBeNull();
  });

  test('opens the office chat with a message that names it', async () => {
    const resident = await createRequester();
    await requestRepair(resident);
    await launchAs(resident);
    await pressControl(/kitchen tap/);

    await pressControl('Message the office');

    expect(await screen.findByDisplayValue(/^About the repair request of .* \(Plumbing\):/)).toBeOnTheScreen();
  });
});

test("the list omits a previous occupant's request", async () => {
  const previousOccupant = await createRequester();
  await requestRepair(previousOccupant);
  await launchAs(await createResidentWithHome({ unitId: previousOccupant.unitId }));

  await pressControl('Repairs');

  expect(await screen.findByText('No repair requests yet')).toBeOnTheScreen();
});

test('a project that turns repairs off shows none on Home or by link', async () => {
  const resident = await createRequester();
  const repairId = await requestRepair(resident);
  await office.updateProject({ projectId: resident.projectId, isRepairEnabled: false });
  await launchAs(resident);

  for (const path of ['repairs', `repairs/${repairId}`, 'new-repair']) {
    await openLink(`chaikha:///${path}`);
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    await pressControl('Back');
    await screen.findByRole('button', { name: 'Book' });
  }

  expect(screen.queryByText(DESCRIPTION)).toBeNull();
});
