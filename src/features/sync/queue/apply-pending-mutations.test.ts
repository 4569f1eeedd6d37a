import { messageResource } from '@/features/messages/api/resource';
import { buildErrorReply } from '@/test/api-stub';
import { buildInstant, buildMessage, buildMessageInput, HOUR_MS } from '@/test/factories';
import { buildMutation } from '@/test/sync/factories';

import { applyPendingMutations } from './apply-pending-mutations';

it('appends a queued create and keeps the identity of other records', () => {
  const other = buildMessage();
  const input = buildMessageInput();

  const messages = applyPendingMutations(messageResource, [other], [buildMutation({ input })]);

  expect(messages[0]).toBe(other);
  expect(messages[1]).toMatchObject({ ...input, nextRunAt: input.sendAt, recipientCount: 1 });
});

it('applies an edit to its snapshot when the record is not cached', () => {
  const snapshot = buildMessage({ id: 'message-1', taskTitle: 'Report' });
  const edit = buildMutation({ action: 'update', input: { body: 'Edited' }, snapshot });

  const messages = applyPendingMutations(messageResource, [], [edit]);

  expect(messages).toMatchObject([{ taskTitle: 'Report', body: 'Edited' }]);
});

it('keeps the next run of a repeat whose text is edited', () => {
  const nextRunAt = buildInstant(HOUR_MS);
  const repeat = buildMessage({ id: 'message-1', repeat: 'daily', nextRunAt });
  const edit = buildMutation({ action: 'update', input: { body: 'Edited' } });

  expect(applyPendingMutations(messageResource, [repeat], [edit])).toMatchObject([{ nextRunAt }]);
});

it.each([
  ['scheduled', 1],
  ['sent', 0],
] as const)('leaves a deleted %s message as %i rows', (state, expectedRowCount) => {
  const message = buildMessage({ id: 'message-1', state });

  const messages = applyPendingMutations(
    messageResource,
    [message],
    [buildMutation({ action: 'delete' })],
  );

  expect(messages).toHaveLength(expectedRowCount);
});

it('leaves a message scheduled when its cancel was refused', () => {
  const message = buildMessage({ id: 'message-1' });
  const cancel = buildMutation({
    action: 'cancel',
    refusal: buildErrorReply(409, 'stale_write').body,
  });

  const messages = applyPendingMutations(messageResource, [message], [cancel]);

  expect(messages).toEqual([{ ...message, pendingChange: cancel }]);
});

it.each([
  ['update', 'create'],
  ['cancel', 'cancel'],
] as const)('reports a create followed by %s as a pending %s', (action, expected) => {
  const mutations = [buildMutation({ input: buildMessageInput() }), buildMutation({ action })];

  const [message] = applyPendingMutations(messageResource, [], mutations);

  expect(message!.pendingChange?.action).toBe(expected);
});
