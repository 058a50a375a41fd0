import { screen } from 'expo-router/testing-library';
import { launchApp } from '../app';

test('a link that leads nowhere says so and offers a scan', async () => {
  await launchApp({ url: '/nowhere' });
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan a label' })).toBeOnTheScreen();
});
