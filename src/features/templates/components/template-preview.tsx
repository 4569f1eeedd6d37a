import { Card, Field, SmsBubble } from '@/components/ui';
import { SAMPLE_RECIPIENT } from '@/features/messages/body/sms-size';
import { useProfile } from '@/features/profile/use-profile';
import { renderSmsText } from '@rules/sms-text';

import { SAMPLE_MESSAGE } from '../sample-message';

export function TemplatePreview({ body }: { body: string }) {
  const sender = useProfile();
  const trimmedBody = body.trim();

  if (trimmedBody === '') {
    return null;
  }
  return (
    <Field label="Example">
      <Card className="py-3.5">
        <SmsBubble
          variant="incoming"
          text={renderSmsText({
            ...SAMPLE_MESSAGE,
            body: trimmedBody,
            recipient: SAMPLE_RECIPIENT,
            sender,
          })}
        />
      </Card>
    </Field>
  );
}
