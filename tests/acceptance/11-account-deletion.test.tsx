import { screen } from '@testing-library/react-native';

import { createId, createResidentWithHome, serverTimestamp } from '../support';
import { launchAs, press } from '../support/phone';

test('deleting the account shows Welcome, and a neighbour sees its post as from "Former resident"', async () => {
  const author = await createResidentWithHome({ displayName: 'Niran P.' });
  const neighbour = await createResidentWithHome({ projectId: author.projectId });
  await author.setDocument(`posts/${createId()}`, {
    projectId: author.projectId,
    authorId: author.userId,
    authorName: author.displayName,
    text: 'Moving boxes to give away',
    photoKeys: [],
    createdAt: serverTimestamp(),
    hidden: false,
    commentCount: 0,
  });
  await launchAs(author);

  await press('Settings', 'tab');
  await press('Delete account');
  await screen.findByText('What stays');
  await press('Delete account');
  await press('Delete');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  await launchAs(neighbour);
  await press('Community', 'tab');
  await press('Feed', 'tab');
  expect(await screen.findByText('Former resident')).toBeOnTheScreen();
  expect(screen.getByText('Moving boxes to give away')).toBeOnTheScreen();
  expect(screen.queryByText('Niran P.')).toBeNull();
});
