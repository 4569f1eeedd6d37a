import { Avatar } from '@/components/ui';
import { useUser } from '@/features/profile/use-profile';
import type { Recipient } from '@/lib/api/types';

type RecipientAvatarProps = {
  recipient: Pick<Recipient, 'name' | 'phoneE164'>;
  /** Above 1, the avatar represents `recipient` and the others. */
  recipientCount?: number;
};

export function RecipientAvatar({ recipient, recipientCount = 1 }: RecipientAvatarProps) {
  const { phoneE164 } = useUser();

  if (recipientCount > 1) {
    return <Avatar name={recipient.name} icon="people" />;
  }
  if (recipient.phoneE164 === phoneE164) {
    return <Avatar name={recipient.name} icon="alarm" tone="accent" />;
  }
  return <Avatar name={recipient.name} />;
}
