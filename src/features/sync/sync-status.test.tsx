import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildErrorReply } from '@/test/api-stub';
import { buildInstant, buildMessage, DAY_MS } from '@/test/factories';
import { buildMutation } from '@/test/sync/factories';
import { renderWithQueue } from '@/test/sync/render-with-queue';
import { pressButton } from '@/test/user-actions';

import { usePendingMutations } from './hooks';
import { SyncStatus } from './sync-status';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));

const STALE_WRITE = buildErrorReply(409, 'stale_write').body;
const PASSED_TIME = buildErrorReply(400, 'validation_failed', [
  { field: 'sendAt', code: 'send_at_passed' },
]).body;

function QueueStatus({ variant = 'detail' }: { variant?: 'row' | 'detail' | 'form' }) {
  return <SyncStatus change={usePendingMutations()[0]} variant={variant} />;
}

it.each([
  [{ action: 'create' }, 'Pending sync', 'Not scheduled yet'],
  [{ action: 'create', isAttempted: true }, 'Pending sync', 'May be scheduled'],
  [{ action: 'update' }, 'Pending sync', 'Old version may send'],
  [{ action: 'cancel' }, 'Pending sync', 'Will still send unless you reconnect'],
  [{ action: 'delete' }, 'Pending sync', 'Will still send unless you reconnect'],
  [{ action: 'create', refusal: PASSED_TIME }, 'Didn’t sync', 'Needs a new time'],
  [{ action: 'cancel', refusal: STALE_WRITE }, 'Didn’t sync', 'Not cancelled'],
] as const)('labels the row of %j as "%s, %s"', async (overrides, badge, caption) => {
  await renderWithQueue(<QueueStatus variant="row" />, [buildMutation(overrides)]);

  expect(screen.getByText(badge)).toBeVisible();
  expect(screen.getByText(caption)).toBeVisible();
});

it('asks for a new time while offline once the time of an unsent create has passed', async () => {
  const create = buildMutation({ input: { sendAt: buildInstant(-DAY_MS) } });

  await renderWithQueue(<QueueStatus />, [create]);

  expect(screen.getByRole('button', { name: 'Pick a new time' })).toBeVisible();
});

it.each([
  ['none', 'May already be sent'],
  ['daily', 'Will still send unless you reconnect'],
] as const)('labels an overdue cancel with repeat %s as "%s"', async (repeat, expected) => {
  const snapshot = buildMessage({ repeat, sendAt: buildInstant(-DAY_MS) });

  await renderWithQueue(<QueueStatus />, [buildMutation({ action: 'cancel', snapshot })]);

  expect(screen.getByText(expected)).toBeVisible();
});

it('says that an edit lost to a newer one, and quotes it', async () => {
  const snapshot = buildMessage({ body: 'At 3' });
  const input = { body: 'At 2' };

  await renderWithQueue(<QueueStatus />, [
    buildMutation({ action: 'update', input, snapshot, refusal: STALE_WRITE }),
  ]);

  expect(screen.getByText(/newer change was made on another device.*“At 3”/)).toBeVisible();
});

it('offers to send an edit as new when it lost to a cancel', async () => {
  const snapshot = buildMessage({ state: 'cancelled' });

  await renderWithQueue(<QueueStatus />, [
    buildMutation({ action: 'update', snapshot, refusal: STALE_WRITE }),
  ]);

  expect(screen.getByText(/was cancelled before your changes synced/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send as new' })).toBeVisible();
});

it('does not offer to copy a repeat that was sending when its edit arrived', async () => {
  const snapshot = buildMessage({ state: 'sending', nextRunAt: buildInstant(DAY_MS) });
  const refusal = buildErrorReply(409, 'message_not_editable').body;

  await renderWithQueue(<QueueStatus />, [buildMutation({ action: 'update', snapshot, refusal })]);

  expect(screen.getByRole('button', { name: 'Fix' })).toBeVisible();
});

it.each([
  ['Fix', '/messages/message-1/edit', STALE_WRITE],
  ['Pick a new time', '/messages/message-1/edit', PASSED_TIME],
  [
    'Send as new',
    '/messages/new?duplicateOf=message-1',
    buildErrorReply(409, 'message_not_editable').body,
  ],
])('offers "%s", which opens %s', async (label, href, refusal) => {
  await renderWithQueue(<QueueStatus />, [buildMutation({ action: 'update', refusal })]);

  await pressButton(label);

  expect(router.push).toHaveBeenCalledWith(href);
});

it('offers no Fix inside the form', async () => {
  const edit = buildMutation({ action: 'update', refusal: STALE_WRITE });

  await renderWithQueue(<QueueStatus variant="form" />, [edit]);

  expect(screen.getByRole('button')).toHaveAccessibleName('Discard');
});

it('discards a refused message after confirmation and leaves its screen', async () => {
  await renderWithQueue(<QueueStatus />, [buildMutation({ refusal: PASSED_TIME })]);

  await pressButton('Discard');
  await pressButton('Discard message');

  expect(screen.queryByText('Needs a new time')).toBeNull();
  expect(router.back).toHaveBeenCalledTimes(1);
});

it('queues a refused cancel again for "Cancel anyway"', async () => {
  await renderWithQueue(<QueueStatus />, [
    buildMutation({ action: 'cancel', refusal: STALE_WRITE }),
  ]);

  await pressButton('Cancel anyway');

  expect(await screen.findByText('Will still send unless you reconnect')).toBeVisible();
});

it('undoes a cancel that was never attempted', async () => {
  await renderWithQueue(<QueueStatus />, [buildMutation({ action: 'cancel' })]);

  await pressButton('Undo');

  await waitFor(() => expect(screen.queryByText(/Will still send/)).toBeNull());
});

it('offers no Undo once the server may have the cancel', async () => {
  await renderWithQueue(<QueueStatus />, [buildMutation({ action: 'cancel', isAttempted: true })]);

  expect(screen.queryByRole('button')).toBeNull();
});
