import { screen } from '@testing-library/react-native';

import { buildMutation } from '@/test/sync/factories';
import { renderWithQueue } from '@/test/sync/render-with-queue';
import { pressButton } from '@/test/user-actions';

import { AccountSection } from './account-section';

it('warns that signing out loses a pending change', async () => {
  await renderWithQueue(<AccountSection />, [buildMutation()]);

  await pressButton('Sign out');

  expect(screen.getByText('1 change hasn’t synced')).toBeVisible();
});

it('clears the error of a failed account deletion when its sheet closes', async () => {
  await renderWithQueue(<AccountSection />, []);
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await screen.findByText(/You’re offline/);

  await pressButton('Keep my account');
  await pressButton('Delete account');

  expect(screen.queryByText(/You’re offline/)).toBeNull();
});
