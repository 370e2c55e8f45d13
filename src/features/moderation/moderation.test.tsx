import { getBlockId, getContentReportId, getRoomChatId } from '@chaikha/domain';
import { screen } from '@testing-library/react-native';

import {
  createResidentWithHome,
  getDocument,
  listDocuments,
  office,
  setDocument,
  waitForDeletion,
  waitForDocument,
} from '@tests/support';
import { createComments, createMessages, createPosts } from '@tests/support/community';
import { launchAs, openLink, pressControl, waitForAbsence } from '@tests/support/phone';

async function createNeighbours() {
  const resident = await createResidentWithHome({ displayName: 'Mali' });
  const neighbour = await createResidentWithHome({ projectId: resident.projectId, displayName: 'Boon' });
  const blockPath = `blocks/${getBlockId(resident.userId, neighbour.userId)}`;
  const storeBlock = () =>
    setDocument(blockPath, { blockerId: resident.userId, blockedId: neighbour.userId, blockedName: 'Boon' });
  return { resident, neighbour, blockPath, storeBlock };
}

async function sendReport(optionsLabel: string, reason: string) {
  await pressControl(optionsLabel);
  await pressControl('Report');
  await pressControl(reason, 'radio');
  await pressControl('Send report');
  await waitForAbsence('Send report');
}

describe('reporting', () => {
  test('a post that one resident reports three times has one report, and stays visible', async () => {
    const { resident, neighbour } = await createNeighbours();
    const [postId] = await createPosts(neighbour, [{ text: 'Buy my cream' }]);
    await launchAs(resident);
    await pressControl('Community', 'tab');

    for (let attempt = 0; attempt < 3; attempt++) await sendReport('Options for Boon’s post', 'Spam or advertising');

    expect(await listDocuments('contentReports', { targetId: postId })).toMatchObject([
      { targetType: 'post', reporterId: resident.userId, reason: 'Spam or advertising' },
    ]);
    expect(screen.getByText('Buy my cream')).toBeOnTheScreen();
  });

  test('a room message is reported with its reason', async () => {
    const { resident, neighbour } = await createNeighbours();
    const [messageId] = await createMessages(getRoomChatId(resident.projectId), neighbour, [{ text: 'Rude words' }]);
    await launchAs(resident);
    await openLink('chaikha://community?tab=room');

    await sendReport('Options for Boon’s message', 'Harassment or hate');

    const reportPath = `contentReports/${getContentReportId('message', messageId, resident.userId)}`;
    expect(await getDocument(reportPath)).toMatchObject({ reason: 'Harassment or hate' });
  });
});

describe('hidden content', () => {
  test('the author sees that a post is hidden, until the office restores it', async () => {
    const resident = await createResidentWithHome();
    const [targetId] = await createPosts(resident, [{ text: 'Buy my cream' }]);
    const target = { projectId: resident.projectId, targetType: 'post', targetId } as const;
    await launchAs(resident);
    await pressControl('Community', 'tab');
    await screen.findByText('Buy my cream');

    await office.hideContent(target);
    await screen.findByText('Hidden pending review');
    expect(screen.getByText('Buy my cream')).toBeOnTheScreen();

    await office.restoreContent(target);
    await waitForAbsence('Hidden pending review');
    expect(await screen.findByText('Buy my cream')).toBeOnTheScreen();
  });

  test('a hidden comment or message shows to its author only, marked as hidden', async () => {
    const { resident, neighbour } = await createNeighbours();
    const [postId] = await createPosts(neighbour, [{ text: 'Free boxes' }]);
    for (const author of [resident, neighbour]) {
      await createComments(postId, author, [{ text: `Comment by ${author.displayName}`, hidden: true }]);
      await createMessages(getRoomChatId(author.projectId), author, [
        { text: `Message by ${author.displayName}`, hidden: true },
      ]);
    }
    await launchAs(resident);

    await openLink('chaikha://community?tab=room');
    await screen.findByText('Message by Mali');
    expect(screen.getByText('Hidden pending review')).toBeOnTheScreen();
    expect(screen.queryByText('Message by Boon')).toBeNull();

    await openLink(`chaikha://posts/${postId}`);
    await screen.findByText('Comment by Mali');
    expect(screen.getByText('Hidden pending review')).toBeOnTheScreen();
    expect(screen.queryByText('Comment by Boon')).toBeNull();
  });
});

describe('blocking', () => {
  test('a block made offline hides at once, survives a restart and reaches the server on reconnect', async () => {
    const { resident, neighbour, blockPath } = await createNeighbours();
    await createPosts(neighbour, [{ text: 'Post by Boon' }]);
    await createPosts(resident, [{ text: 'Post by Mali' }]);
    const phone = await launchAs(resident);
    await pressControl('Community', 'tab');
    await screen.findByText('Post by Boon');
    await phone.waitForStoredText('Post by Boon');
    await phone.waitForStoredText('"blocks"');
    phone.setOnline(false);

    await pressControl('Options for Boon’s post');
    await pressControl('Block user');
    await pressControl('Block');
    await waitForAbsence('Post by Boon');

    await phone.waitForStoredText('isBlocked');
    await phone.launch('chaikha://community');
    await screen.findByText('Post by Mali');
    expect(screen.queryByText('Post by Boon')).toBeNull();

    phone.setOnline(true);
    expect(await waitForDocument(blockPath)).toMatchObject({ blockedName: 'Boon' });
  });

  test('older posts load when whole pages are by a blocked user', async () => {
    const { resident, neighbour, storeBlock } = await createNeighbours();
    await createPosts(resident, [{ text: 'An older post', createdAt: new Date('2026-01-01') }]);
    await createPosts(neighbour, Array(45).fill({ text: 'Post by Boon' }));
    await storeBlock();
    await launchAs(resident);

    await pressControl('Community', 'tab');

    expect(await screen.findByText('An older post')).toBeOnTheScreen();
    expect(screen.queryByText('Post by Boon')).toBeNull();
  });

  test('Unblock brings the neighbour’s posts back', async () => {
    const { resident, neighbour, blockPath, storeBlock } = await createNeighbours();
    await createPosts(neighbour, [{ text: 'Post by Boon' }]);
    await storeBlock();
    await launchAs(resident);
    await openLink('chaikha://blocked-users');

    await pressControl('Unblock Boon');

    await screen.findByText('No blocked users');
    await waitForDeletion(blockPath);
    await openLink('chaikha://community');
    expect(await screen.findByText('Post by Boon')).toBeOnTheScreen();
  });
});
