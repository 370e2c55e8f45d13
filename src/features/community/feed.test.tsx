import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createResidentWithHome, deleteDocument, getDocument, listDocuments } from '@tests/support';
import { createComments, createPosts } from '@tests/support/community';
import {
  createPickedPhoto,
  getDeliveredCount,
  injectFault,
  launchAs,
  openLink,
  pressControl,
  scrollListTo,
  typeInto,
} from '@tests/support/phone';

async function writePost(text: string) {
  const resident = await createResidentWithHome({ displayName: 'Mali' });
  const phone = await launchAs(resident);
  await pressControl('Community', 'tab');
  await pressControl('New post');
  await pressControl('I agree');
  await typeInto('Your post', text);
  return { phone, listPosts: () => listDocuments('posts', { projectId: resident.projectId }) };
}

async function openPost(comments: object[] = []) {
  const resident = await createResidentWithHome({ displayName: 'Mali' });
  const [postId] = await createPosts(resident, [{ text: 'Free boxes' }]);
  await createComments(postId, resident, comments);
  const phone = await launchAs(resident);
  await openLink(`chaikha://posts/${postId}`);
  await screen.findByText('Free boxes');
  return { phone, postId };
}

describe('posting', () => {
  test('a post with photos shows its upload progress, then appears in the feed', async () => {
    const { phone, listPosts } = await writePost('Free boxes');
    phone.photoPicker.pick.mockResolvedValue([createPickedPhoto(), createPickedPhoto()]);
    await pressControl('Add photos');
    await pressControl('Choose from gallery');
    await screen.findByRole('button', { name: 'Remove photo 2' });

    await pressControl('Post');

    await screen.findByText(/Uploading photo \d of 2/);
    expect(await screen.findByRole('button', { name: 'Options for Mali’s post' })).toBeOnTheScreen();
    expect(await listPosts()).toMatchObject([
      { text: 'Free boxes', photoKeys: [expect.any(String), expect.any(String)] },
    ]);
  });

  test('a second post starts empty, without the guidelines', async () => {
    await writePost('Free boxes');
    await pressControl('Post');

    await pressControl('New post');

    expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('');
  });

  test('a dropped request shows an error and keeps the text, and a retry posts once', async () => {
    const { listPosts } = await writePost('Free boxes');
    const removeFault = injectFault(':commit', 'drop_request', Infinity);

    await pressControl('Post');
    await screen.findByText(/couldn’t reach the server/);
    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Free boxes');
    removeFault();
    await pressControl('Post');

    await screen.findByText('Your post is up');
    expect(await listPosts()).toHaveLength(1);
  });

  test('a response that is dropped after the commit ends as one post, shown as a success', async () => {
    const { listPosts } = await writePost('Free boxes');
    injectFault(':commit', 'drop_response', Infinity);

    await pressControl('Post');

    await screen.findByText('Your post is up');
    expect(await listPosts()).toHaveLength(1);
  });

  test('a request that hangs ends with an error and keeps the text', async () => {
    await writePost('Free boxes');
    injectFault(':commit', 'hang', Infinity);

    await pressControl('Post');

    await screen.findByText(/taking too long/, {}, { timeout: 45_000 });
    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Free boxes');
    expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled();
  });
});

test('the feed reads one page when it opens, and one more at its end', async () => {
  const resident = await createResidentWithHome();
  await createPosts(
    resident,
    Array.from({ length: 45 }, (_, index) => ({ text: `Post ${index + 1}` })),
  );
  await launchAs(resident);
  await pressControl('Community', 'tab');
  await screen.findByText('Post 45');
  expect(getDeliveredCount('posts')).toBe(20);

  scrollListTo(1200);

  await screen.findByText('Post 25');
  expect(getDeliveredCount('posts')).toBe(40);
});

describe('a post', () => {
  test('takes a comment', async () => {
    const { postId } = await openPost();

    await typeInto('Write a comment', 'Still available?');
    await pressControl('Send');

    await screen.findByText('Still available?');
    await waitFor(() => expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(''));
    expect(await listDocuments('comments', { postId })).toMatchObject([
      { text: 'Still available?', authorName: 'Mali' },
    ]);
  });

  test('keeps a comment unsent while offline', async () => {
    const { phone } = await openPost();
    await typeInto('Write a comment', 'Still available?');

    phone.setOnline(false);

    expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Still available?');
  });

  test('lets the author of a comment delete it', async () => {
    const { postId } = await openPost([{ text: 'All gone' }]);

    fireEvent(await screen.findByText('All gone'), 'longPress');
    await pressControl('Delete comment');
    await pressControl('Delete');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
    expect(await listDocuments('comments', { postId })).toEqual([]);
  });

  test('closes when its author deletes it', async () => {
    const { postId } = await openPost();

    await pressControl('Options for Mali’s post');
    await pressControl('Delete post');
    await pressControl('Delete');

    await screen.findByRole('tab', { selected: true });
    expect(await getDocument(`posts/${postId}`)).toBeNull();
  });

  test('says that it is gone when it is removed while open', async () => {
    const { postId } = await openPost();

    await deleteDocument(`posts/${postId}`);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
