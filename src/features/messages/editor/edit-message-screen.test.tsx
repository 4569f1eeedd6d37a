import { act, screen } from '@testing-library/react-native';

import type { Message } from '@/lib/api/types';
import { type ApiStub, buildErrorReply, type StubHandler } from '@/test/api-stub';
import { renderEditor, selectOption } from '@/test/editor-actions';
import { buildInstant, buildMessage } from '@/test/factories';
import { router } from '@/test/router-mock';
import { fillField, pressButton } from '@/test/user-actions';

import { EditMessageScreen } from './edit-message-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));

const POLL_INTERVAL_MS = 15_000;
const RUNNING_REPEAT: Partial<Message> = {
  repeat: 'weekly',
  sendAt: '2026-12-07T17:00:00.000Z',
  nextRunAt: '2027-01-11T17:00:00.000Z',
};

function renderEdit(message: Message) {
  return renderEditor(<EditMessageScreen />, {
    params: { id: message.id },
    routes: { 'GET /messages/:id': message, 'PATCH /messages/:id': message },
  });
}

async function pollMessage(api: ApiStub, reply: StubHandler) {
  api.on('GET /messages/:id', reply);
  await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));
}

function getSentChanges(api: ApiStub) {
  return api
    .getRequests('PATCH /messages/:id')
    .map(({ body: { updatedAt, ...changes } }) => changes);
}

it('shows the next occurrence of a running repeat', async () => {
  await renderEdit(buildMessage(RUNNING_REPEAT));

  expect(await screen.findByRole('button', { name: 'Send, Mon, Jan 11 · 9:00 AM' })).toBeVisible();
});

it('names the 31st for a monthly repeat whose next occurrence is February 28', async () => {
  await renderEdit(
    buildMessage({
      repeat: 'monthly',
      sendAt: '2026-12-31T17:00:00.000Z',
      nextRunAt: '2027-02-28T17:00:00.000Z',
    }),
  );

  await pressButton(/^Repeat/);

  expect(screen.getByRole('radio', { name: /^Monthly, On the 31st/ })).toBeVisible();
});

it('sends only the body after a text edit', async () => {
  const api = await renderEdit(buildMessage(RUNNING_REPEAT));
  await fillField('Message', 'New text');

  await pressButton(/^Save for/);

  expect(getSentChanges(api)).toEqual([{ body: 'New text' }]);
});

it('sends nothing when nothing was changed', async () => {
  const api = await renderEdit(buildMessage());

  await pressButton(/^Save for/);

  expect(router.back).toHaveBeenCalledTimes(1);
  expect(getSentChanges(api)).toEqual([]);
});

it('sends only sendAt after a time change', async () => {
  const api = await renderEdit(buildMessage(RUNNING_REPEAT));
  await selectOption('Tomorrow 9 AM');

  await pressButton(/^Save for/);

  expect(getSentChanges(api)).toEqual([{ sendAt: '2027-01-09T17:00:00.000Z' }]);
});

it('sends null for a removed deadline', async () => {
  const api = await renderEdit(buildMessage({ deadline: '2027-01-15' }));
  await pressButton(/^Task and deadline/);
  await pressButton('Remove deadline');
  await pressButton('Done');

  await pressButton(/^Save for/);

  expect(getSentChanges(api)).toEqual([{ deadline: null }]);
});

it('saves a text edit one minute before the unchanged send time', async () => {
  const api = await renderEdit(buildMessage({ sendAt: buildInstant(60_000) }));
  await fillField('Message', 'New text');

  await pressButton(/^Save for/);

  expect(getSentChanges(api)).toEqual([{ body: 'New text' }]);
});

it('renames a self-task when its text is edited', async () => {
  const api = await renderEdit(buildMessage({ taskTitle: 'Call the bank', body: 'Call the bank' }));
  await fillField('Message', 'Call the accountant');

  await pressButton(/^Save for/);

  expect(getSentChanges(api)).toEqual([
    { taskTitle: 'Call the accountant', body: 'Call the accountant' },
  ]);
});

describe('when the message changes during the edit', () => {
  it('says that it started sending and keeps the text', async () => {
    const message = buildMessage();
    const api = await renderEdit(message);
    await fillField('Message', 'New text');

    await pollMessage(api, { ...message, state: 'sending', nextRunAt: null });

    expect(await screen.findByText('This message has started sending')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('New text');
  });

  it('stays open with the text when the server refuses the edit', async () => {
    const api = await renderEdit(buildMessage());
    await fillField('Message', 'New text');
    api.on('PATCH /messages/:id', buildErrorReply(409, 'message_not_editable'));

    await pressButton(/^Save for/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('New text');
    expect(router.back).not.toHaveBeenCalled();
  });

  it('schedules the kept text as a new message after it was sent', async () => {
    const message = buildMessage();
    const api = await renderEdit(message);
    await fillField('Message', 'New text');
    await pollMessage(api, { ...message, state: 'sent', nextRunAt: null });

    await selectOption('Mon 9 AM');
    await pressButton('Schedule as new for Mon 9:00 AM');

    expect(api.getRequests('POST /messages')).toMatchObject([{ body: { body: 'New text' } }]);
  });

  it('disables saving while a repeat is sending', async () => {
    const message = buildMessage(RUNNING_REPEAT);
    const api = await renderEdit(message);
    await fillField('Message', 'New text');

    await pollMessage(api, { ...message, state: 'sending' });

    expect(await screen.findByRole('button', { name: /^Save for/, disabled: true })).toBeVisible();
  });

  it('follows a repeat to its next occurrence without changing its time', async () => {
    const message = buildMessage(RUNNING_REPEAT);
    const api = await renderEdit(message);
    await fillField('Message', 'New text');
    await pollMessage(api, { ...message, nextRunAt: '2027-01-18T17:00:00.000Z' });

    await pressButton('Save for Jan 18, 9:00 AM');

    expect(getSentChanges(api)).toEqual([{ body: 'New text' }]);
  });

  it('says that it was deleted and keeps the text', async () => {
    const api = await renderEdit(buildMessage());
    await fillField('Message', 'New text');

    await pollMessage(api, buildErrorReply(404, 'not_found'));

    expect(await screen.findByText('This message was deleted')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('New text');
  });
});
