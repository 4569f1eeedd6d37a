import type { Profile } from '@/features/profile/use-profile';

import type { MessageDraft } from './message-draft';
import { getFirstRunAt } from '../schedule/schedule';
import { isAfterDeadline, isNightTime } from '../schedule/send-time-rules';

export type SendTimeWarning = 'after_deadline' | 'night_time';

/** Lists what is unusual about the send time. A warning never prevents saving. */
export function listSendTimeWarnings(
  draft: MessageDraft,
  { phoneE164, timeZone }: Pick<Profile, 'phoneE164' | 'timeZone'>,
): SendTimeWarning[] {
  const sendAt = getFirstRunAt(draft, timeZone);
  if (sendAt === null) {
    return [];
  }

  const warnings: SendTimeWarning[] = [];
  if (draft.deadline && isAfterDeadline(sendAt, draft.deadline, timeZone)) {
    warnings.push('after_deadline');
  }
  const hasOtherPeople = draft.recipients.some((recipient) => recipient.phoneE164 !== phoneE164);
  if (hasOtherPeople && isNightTime(sendAt, timeZone)) {
    warnings.push('night_time');
  }
  return warnings;
}
