import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildErrorReply, NETWORK_ERROR_REPLY } from '@/test/api-stub';
import { fillValidMessage, pickSendTime, renderEditor } from '@/test/editor-actions';
import { buildMessage, buildPage, buildTemplate } from '@/test/factories';
import { router } from '@/test/router-mock';
import { pressButton } from '@/test/user-actions';

import { NewMessageScreen } from './new-message-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));

describe('saving', () => {
  it('creates the message and closes', async () => {
    const api = await renderEditor(<NewMessageScreen />);
    await fillValidMessage();

    await pressButton(/^Schedule for/);

    expect(api.getRequests('POST /messages')[0]?.body).toMatchObject({
      recipients: [{ name: 'Sam', phoneE164: '+14155550132' }],
      body: 'Lock up at six.',
      sendAt: '2027-01-09T17:00:00.000Z',
      repeat: 'none',
    });
    expect(router.back).toHaveBeenCalledTimes(1);
  });

  it('creates one message when the button is pressed again while the editor closes', async () => {
    const api = await renderEditor(<NewMessageScreen />);
    await fillValidMessage();

    await pressButton(/^Schedule for/);
    await pressButton(/^Schedule for/);

    expect(api.getRequests('POST /messages')).toHaveLength(1);
    expect(router.back).toHaveBeenCalledTimes(1);
  });

  it('names every missing field', async () => {
    await renderEditor(<NewMessageScreen />);

    await pressButton('Schedule');

    expect(screen.getByText('Add at least one person.')).toBeVisible();
    expect(screen.getByText('Write a message.')).toBeVisible();
    expect(screen.getByText('Pick when to send it.')).toBeVisible();
  });

  it('saves after the missing fields are filled in', async () => {
    const api = await renderEditor(<NewMessageScreen />);
    await pressButton('Schedule');
    await fillValidMessage();

    await pressButton(/^Schedule for/);

    expect(api.getRequests('POST /messages')).toHaveLength(1);
  });

  it('refuses a time that became too soon while the editor was open', async () => {
    const api = await renderEditor(<NewMessageScreen />);
    await fillValidMessage();
    await pickSendTime('2027-01-08T10:05-08:00');
    jest.setSystemTime(new Date('2027-01-08T10:04-08:00'));

    await pressButton(/^Schedule for/);

    expect(screen.getByText('Pick a time at least 2 minutes from now.')).toBeVisible();
    expect(api.getRequests('POST /messages')).toEqual([]);
  });

  it('shows the server’s refusal at its field and stays open', async () => {
    const refusal = buildErrorReply(400, 'validation_failed', [
      { field: 'recipients.0.phoneE164', code: 'phone_short_code' },
    ]);
    await renderEditor(<NewMessageScreen />, { routes: { 'POST /messages': refusal } });
    await fillValidMessage();

    await pressButton(/^Schedule for/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Short codes/);
    expect(router.back).not.toHaveBeenCalled();
  });

  it('says that a message saved offline is not scheduled', async () => {
    const api = await renderEditor(<NewMessageScreen />);
    await fillValidMessage();
    api.setOffline(true);

    await pressButton(/^Schedule for/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Saved on this phone. It isn’t scheduled until you reconnect.',
    );
  });

  it('says that a message is unconfirmed when the reply is lost', async () => {
    await renderEditor(<NewMessageScreen />, { routes: { 'POST /messages': NETWORK_ERROR_REPLY } });
    await fillValidMessage();

    await pressButton(/^Schedule for/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Saved on this phone. We couldn’t confirm it yet and will keep trying.',
    );
  });
});

describe('prefill', () => {
  it('starts with the body of templateId', async () => {
    const template = buildTemplate();

    await renderEditor(<NewMessageScreen />, {
      params: { templateId: template.id },
      routes: { 'GET /templates': buildPage([template]) },
    });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(template.body);
  });

  it('copies a sent message without its passed time and deadline', async () => {
    const message = buildMessage({
      state: 'sent',
      sendAt: '2027-01-04T17:00:00.000Z',
      taskTitle: 'Report',
      deadline: '2027-01-06',
    });

    await renderEditor(<NewMessageScreen />, {
      params: { duplicateOf: message.id },
      routes: { 'GET /messages/:id': message },
    });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(message.body);
    expect(screen.getByRole('button', { name: 'Remove Daniel Kim' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send, Pick a time' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Task and deadline, Report' })).toBeVisible();
  });

  it('says that the message to copy was deleted', async () => {
    await renderEditor(<NewMessageScreen />, { params: { duplicateOf: 'deleted-id' } });

    expect(await screen.findByRole('heading', { name: 'It’s no longer here' })).toBeVisible();
  });
});
