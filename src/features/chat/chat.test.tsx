import { getOfficeChatId, getReadMarkerId, getRoomChatId } from '@chaikha/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createResidentWithHome,
  getDocument,
  office,
  PHOTO_BASE64,
  waitForDocument,
  waitForDocuments,
} from '@tests/support';
import { createMessages } from '@tests/support/community';
import {
  createPickedPhoto,
  getDeliveredCount,
  launchAs,
  openLink,
  pressControl,
  setAppState,
  typeInto,
} from '@tests/support/phone';

describe('the office chat', () => {
  test('sends text with at most four photos', async () => {
    const resident = await createResidentWithHome({ displayName: 'Mali' });
    const phone = await launchAs(resident);
    phone.photoPicker.pick.mockResolvedValue(Array.from({ length: 5 }, () => createPickedPhoto()));
    await pressControl('Office chat');

    await typeInto('Message', ' The tap leaks\n');
    await pressControl('Add photos');
    await pressControl('Choose from gallery');
    await screen.findByRole('button', { name: 'Up to 4 photos', disabled: true });
    await pressControl('Send');

    const [message] = await waitForDocuments(`chats/${getOfficeChatId(resident.membershipId)}/messages`, {});
    expect(message).toMatchObject({ text: 'The tap leaks', authorName: 'Mali', senderType: 'resident' });
    expect(message.photoKeys).toHaveLength(4);
    expect(await getDocument(`media/${message.photoKeys[3]}`)).toMatchObject({ kind: 'office_chat' });
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('shows an office reply with its photo, and copies its text on a long press', async () => {
    const resident = await createResidentWithHome();
    const reply = { text: 'Call 02-123-4567', photos: [PHOTO_BASE64], isImported: true };
    await office.sendOfficeMessage({ membershipId: resident.membershipId, ...reply });
    const phone = await launchAs(resident);
    await pressControl(/Office chat/);
    await screen.findByTestId('media-image');

    fireEvent(screen.getByText('Call 02-123-4567'), 'longPress');
    await screen.findByText('Copy text');
    expect(screen.queryByText('Report')).toBeNull();
    await pressControl('Copy text');

    expect(phone.system.copyText).toHaveBeenCalledWith('Call 02-123-4567');
  });

  test('Home counts the office’s messages until the chat is read', async () => {
    const resident = await createResidentWithHome();
    const { membershipId } = resident;
    await office.sendOfficeMessage({ membershipId, text: 'First', isImported: true });
    await createMessages(getOfficeChatId(membershipId), resident, [{ text: 'My own' }]);
    await launchAs(resident);
    await office.sendOfficeMessage({ membershipId, text: 'Second', isImported: true });

    await pressControl(/Office chat.*2/);
    await waitForDocument(`readMarkers/${getReadMarkerId(resident.userId, getOfficeChatId(membershipId))}`);
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Office chat' })).toBeOnTheScreen();
  });

  test('a message that arrives in the background stays unread until the app returns', async () => {
    const resident = await createResidentWithHome();
    const markerPath = `readMarkers/${getReadMarkerId(resident.userId, getOfficeChatId(resident.membershipId))}`;
    await launchAs(resident);
    await pressControl('Office chat');
    await screen.findByText('No messages yet');

    setAppState('background');
    await office.sendOfficeMessage({ membershipId: resident.membershipId, text: 'Hello', isImported: true });
    await screen.findByText('Hello');
    expect(await getDocument(markerPath)).toBeNull();

    setAppState('active');
    await waitForDocument(markerPath);
  });

  test('a link fills an empty composer, and never replaces a draft that was left behind', async () => {
    await launchAs(await createResidentWithHome());
    await openLink('chaikha://office-chat?text=About%20January');
    await screen.findByDisplayValue('About January');
    await typeInto('Message', 'My own words');
    await pressControl('Back');

    await openLink('chaikha://office-chat?text=About%20February');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('My own words');
  });

  test('a paste over the limit is kept whole and cannot be sent', async () => {
    await launchAs(await createResidentWithHome());
    await pressControl('Office chat');

    await typeInto('Message', 'ก'.repeat(2005));

    expect(await screen.findByText(/5 over the limit of 2,000/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('ก'.repeat(2005));
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('the room', () => {
  async function openRoom(messageCount: number) {
    const resident = await createResidentWithHome();
    const neighbour = await createResidentWithHome({ projectId: resident.projectId, displayName: 'Niran' });
    const chatId = getRoomChatId(resident.projectId);
    const messages = Array.from({ length: messageCount }, (_, index) => ({ text: `Message ${index + 1}` }));
    await createMessages(chatId, neighbour, messages);
    await launchAs(resident);
    await openLink('chaikha://community?tab=room');
    await screen.findByText(`Message ${messageCount}`);
    return { resident, messagesPath: `chats/${chatId}/messages` };
  }

  test('reads one page when it opens, and one more at its top', async () => {
    const { messagesPath } = await openRoom(45);
    expect(getDeliveredCount(messagesPath)).toBe(20);

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    await waitFor(() => expect(screen.getByTestId('message-list').props.data).toHaveLength(40));
    expect(getDeliveredCount(messagesPath)).toBe(40);
  });

  test('marks the office’s messages, which can be reported but not blocked', async () => {
    const { resident } = await openRoom(1);
    await office.sendRoomMessage({ projectId: resident.projectId, text: 'The pool is open' });
    await screen.findByText('Office');

    await pressControl('Options for Office’s message');

    expect(await screen.findByText('Report')).toBeOnTheScreen();
    expect(screen.queryByText('Block user')).toBeNull();
  });

  test('a new message does not render the existing rows again', async () => {
    const { resident } = await openRoom(5);
    // A text that renders again gets a new props object.
    const getRowProps = () => screen.getAllByText(/^Message \d$/).map(({ props }) => props);
    const propsBefore = getRowProps();

    await office.sendRoomMessage({ projectId: resident.projectId, text: 'The pool is open' });
    await screen.findByText('The pool is open');

    expect(getRowProps().map((props, index) => props === propsBefore[index])).toEqual(Array(5).fill(true));
  });
});
