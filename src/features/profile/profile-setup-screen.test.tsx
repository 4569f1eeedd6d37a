import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@/test/factories';
import { renderWithProviders } from '@/test/render';

import { ProfileSetupScreen } from './profile-setup-screen';

async function renderScreen() {
  const user = buildUser({ displayName: 'Sam', phoneE164: null });
  const { api } = await renderWithProviders(<ProfileSetupScreen />, { user });
  api.on('PATCH /me', buildUser());
  return api;
}

function submitPhoneNumber(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your mobile number'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

describe('ProfileSetupScreen', () => {
  it('reads a national number in the picked country', async () => {
    const api = await renderScreen();
    fireEvent.press(screen.getByRole('button', { name: /^Country/ }));
    fireEvent.changeText(screen.getByLabelText('Search a country or code'), 'deutsch');
    fireEvent.press(screen.getByRole('radio', { name: 'Germany, +49' }));

    submitPhoneNumber('0171 7654321');

    await waitFor(() =>
      expect(api.getRequests('PATCH /me')).toMatchObject([
        { body: { phoneE164: '+491717654321' } },
      ]),
    );
  });

  it('says why a number is refused', async () => {
    await renderScreen();

    submitPhoneNumber('555-0190');

    expect(await screen.findByText('This number needs an area code.')).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await renderScreen();
    fireEvent.changeText(screen.getByLabelText('Your name'), '  ');

    submitPhoneNumber('415 555 0132');

    expect(await screen.findByText('Enter the name that signs your texts.')).toBeOnTheScreen();
  });

  it('shows no error for a number that is still being typed', async () => {
    await renderScreen();

    fireEvent.changeText(screen.getByLabelText('Your mobile number'), '415 55');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('previews the signature', async () => {
    await renderScreen();

    fireEvent.changeText(screen.getByLabelText('Your name'), 'Priya');

    expect(screen.getByText(/- Priya$/)).toBeOnTheScreen();
  });
});
