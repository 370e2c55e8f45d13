import { screen } from '@testing-library/react-native';

import { createResidentWithHome } from '../support';
import { createPosts } from '../support/community';
import { launchAs, pressControl } from '../support/phone';

test('deleting the account shows Welcome, and a neighbour sees its post as from "Former resident"', async () => {
  const author = await createResidentWithHome({ displayName: 'Niran P.' });
  const neighbour = await createResidentWithHome({ projectId: author.projectId });
  await createPosts(author, [{ text: 'Moving boxes to give away' }]);
  await launchAs(author);

  await pressControl('Settings', 'tab');
  await pressControl('Delete account');
  await screen.findByText('What stays');
  await pressControl('Delete account');
  await pressControl('Delete');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  await launchAs(neighbour);
  await pressControl('Community', 'tab');
  await pressControl('Feed', 'tab');
  expect(await screen.findByText('Former resident')).toBeOnTheScreen();
  expect(screen.getByText('Moving boxes to give away')).toBeOnTheScreen();
  expect(screen.queryByText('Niran P.')).toBeNull();
});
