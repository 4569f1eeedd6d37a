import { Banner } from '@/components/ui';
import type { Message, MessageState } from '@/lib/api/types';

import { hasEditableOccurrence } from './edit-rules';

/** Explains why an edit cannot be saved. `message` is undefined when it was deleted. */
export function NotEditableBanner({ message }: { message: Message | undefined }) {
  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      title={getTitle(message?.state)}
      description={
        message && hasEditableOccurrence(message)
          ? 'Your text is kept. Once it finishes, you can save your changes for next time.'
          : 'It can’t be changed now. Your text is kept, so you can schedule it as a new message.'
      }
      className="mb-1.5"
    />
  );
}

function getTitle(state: MessageState | undefined): string {
  switch (state) {
    case undefined:
      return 'This message was deleted';
    case 'cancelled':
      return 'This message was cancelled';
    case 'sending':
      return 'This message has started sending';
    case 'failed':
      return 'This message failed to send';
    default:
      return 'This message has already gone out';
  }
}
