import { getBlockId, getRoomChatId } from '@chaikha/domain';
import { screen } from '@testing-library/react-native';

import { createResidentWithHome, waitForDocument } from '../support';
import { createComments, createMessages, createPosts } from '../support/community';
import { launchAs, pressControl, waitForAbsence } from '../support/phone';

test('blocking a neighbour hides their posts, comments and messages for the blocker only', async () => {
  const blocker = await createResidentWithHome({ displayName: 'Anan' });
  const blocked = await createResidentWithHome({ projectId: blocker.projectId, displayName: 'Boon' });
  const otherResident = await createResidentWithHome({ projectId: blocker.projectId, displayName: 'Chai' });
  const roomId = getRoomChatId(blocker.projectId);
  await createPosts(blocked, [{ text: 'Post by Boon' }]);
  const [postId] = await createPosts(otherResident, [{ text: 'Post by Chai' }]);
  await createComments(postId, blocked, [{ text: 'Comment by Boon' }]);
  await createComments(postId, otherResident, [{ text: 'Comment by Chai' }]);
  await createMessages(roomId, blocked, [{ text: 'Message by Boon' }]);
  await createMessages(roomId, otherResident, [{ text: 'Message by Chai' }]);
  await launchAs(blocker);

  await pressControl('Community', 'tab');
  await pressControl('Options for Boon’s post');
  await pressControl('Block user');
  await pressControl('Block');

  await waitForAbsence('Post by Boon');
  await pressControl('2 comments');
  await screen.findByText('Comment by Chai');
  expect(screen.queryByText('Comment by Boon')).toBeNull();
  await pressControl('Back');
  await pressControl('Chat Room', 'tab');
  await screen.findByText('Message by Chai');
  expect(screen.queryByText('Message by Boon')).toBeNull();

  await waitForDocument(`blocks/${getBlockId(blocker.userId, blocked.userId)}`);
  await launchAs(otherResident);
  await pressControl('Community', 'tab');
  expect(await screen.findByText('Post by Boon')).toBeOnTheScreen();
  await pressControl('2 comments');
  expect(await screen.findByText('Comment by Boon')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Chat Room', 'tab');
  expect(await screen.findByText('Message by Boon')).toBeOnTheScreen();
});
