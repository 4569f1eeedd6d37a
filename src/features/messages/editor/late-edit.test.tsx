import { screen } from '@testing-library/react-native';

import { SyncFailureBanner } from '@/features/sync/sync-failure-banner';
import type { Message } from '@/lib/api/types';
import { buildErrorReply } from '@/test/api-stub';
import { selectOption } from '@/test/editor-actions';
import { buildMessage } from '@/test/factories';
import { useLocalSearchParams } from '@/test/router-mock';
import { buildMutation } from '@/test/sync/factories';
import { renderWithQueue } from '@/test/sync/render-with-queue';
import { pressButton } from '@/test/user-actions';

import { NewMessageScreen } from './new-message-screen';

jest.mock('expo-router', () => jest.requireActual('@/test/router-mock'));
jest.mock('expo-router/react-navigation', () => jest.requireActual('@/test/router-mock'));

async function scheduleCopyOfRefusedEdit(message: Message) {
  const refusedEdit = buildMutation({
    action: 'update',
    recordId: message.id,
    input: { body: 'New text' },
    snapshot: message,
    refusal: buildErrorReply(409, 'message_not_editable').body,
  });
  useLocalSearchParams.mockReturnValue({ duplicateOf: message.id });
  await renderWithQueue(
    <>
      <SyncFailureBanner />
      <NewMessageScreen />
    </>,
    [refusedEdit],
  );
  await selectOption('Mon 9 AM');
  await pressButton(/^Schedule for/);
}

it('discards the refused edit of a sent message once it is scheduled as a new one', async () => {
  await scheduleCopyOfRefusedEdit(buildMessage({ state: 'sent' }));

  expect(screen.queryByText(/didn’t sync/)).toBeNull();
});

it('keeps the refused edit of a running repeat when the repeat is duplicated', async () => {
  await scheduleCopyOfRefusedEdit(buildMessage({ repeat: 'weekly' }));

  expect(screen.getByText(/didn’t sync/)).toBeVisible();
});
