import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { buildErrorReply } from '@/test/api-stub';
import { renderWithProviders } from '@/test/render';

import { SignInScreen } from './sign-in-screen';

describe('SignInScreen', () => {
  it('shows a refusal of the server', async () => {
    const { api } = await renderWithProviders(<SignInScreen />, { isSignedIn: false });
    api.on('POST /auth/google', buildErrorReply(403, 'email_not_allowed'));

    fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));

    expect(await screen.findByText('Couldn’t sign in')).toBeOnTheScreen();
  });

  it('shows no error when the Google prompt is dismissed', async () => {
    const services = { googleAuth: { signIn: () => Promise.resolve(null) } };
    await renderWithProviders(<SignInScreen />, { isSignedIn: false, services });

    await fireEventAsync.press(screen.getByRole('button', { name: 'Continue with Google' }));
    await screen.findByRole('button', { name: 'Continue with Google', busy: false });

    expect(screen.queryByText('Couldn’t sign in')).toBeNull();
  });
});
