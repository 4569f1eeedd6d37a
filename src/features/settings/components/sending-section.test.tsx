import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@/test/factories';
import { renderWithProviders } from '@/test/render';

import { SendingSection } from './sending-section';

function renderSection(sendDelaySec: number) {
  return renderWithProviders(<SendingSection />, { user: buildUser({ sendDelaySec }) });
}

function increaseDelay() {
  fireEvent.press(screen.getByRole('button', { name: 'Increase delay between texts' }));
}

describe('SendingSection', () => {
  it('says how long the delay makes a group take', async () => {
    await renderSection(5);

    expect(screen.getByText('30 people take 2.5 min')).toBeOnTheScreen();
  });

  it('saves consecutive steps in one request', async () => {
    const { api } = await renderSection(5);
    api.on('PATCH /me', buildUser({ sendDelaySec: 7 }));

    increaseDelay();
    increaseDelay();

    await waitFor(() =>
      expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { sendDelaySec: 7 } }]),
    );
  });

  it('reverts a step that could not be saved', async () => {
    const { api } = await renderSection(5);
    api.setOffline(true);

    increaseDelay();

    expect(screen.getByText('6 s')).toBeOnTheScreen();
    expect(await screen.findByText('5 s')).toBeOnTheScreen();
  });

  it.each([
    [1, 'Decrease delay between texts'],
    [60, 'Increase delay between texts'],
  ])('at %d seconds disables "%s"', async (sendDelaySec, name) => {
    await renderSection(sendDelaySec);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
