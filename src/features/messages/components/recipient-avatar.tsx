import { Avatar } from '@/components/ui';
import type { Person } from '@/features/contacts/person';
import { useUser } from '@/features/profile/use-profile';

type RecipientAvatarProps = {
  recipient: Person;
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
