import { View } from 'react-native';

import { Text, TextButton } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { formatCount } from '@/lib/text';
import { formatSignature } from '@rules/sms-text';

import { bodySchema, describeCharacter, replaceSmartPunctuation } from './body-text';
import { measureLongestSms, type RenderContext } from './sms-size';
import { FieldNote } from '../components/field-note';

type SmsSizeSummaryProps = {
  body: string;
  renderContext: RenderContext;
  onChangeBody: (body: string) => void;
};

/** Shows the signature, and the size of the longest text that `body` renders to. */
export function SmsSizeSummary({ body, renderContext, onChangeBody }: SmsSizeSummaryProps) {
  const profile = useProfile();
  const { recipients } = renderContext;
  const isOnlyToSelf = recipients.length === 1 && recipients[0]?.phoneE164 === profile.phoneE164;
  const size = bodySchema.safeParse(body).success
    ? measureLongestSms(body, renderContext, profile)
    : null;
  const overhead = size?.unicodeOverhead;
  const plainBody = replaceSmartPunctuation(body);
  const isReplaceable = (character: string) =>
    body.includes(character) && !plainBody.includes(character);

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 pb-2.5">
        <Text variant="caption" color="muted" numberOfLines={1} className="max-w-full">
          {isOnlyToSelf ? 'No signature' : `Signed “${formatSignature(profile.displayName)}”`}
        </Text>
        {size && (
          <Text variant="caption" color="muted" className="shrink">
            {formatCount(size.characterCount, 'character')} · {size.segmentCount} SMS
          </Text>
        )}
      </View>
      {overhead && (
        <FieldNote
          tone="warning"
          icon="information-circle-outline"
          text={`${describeCharacter(overhead.character)} makes this ${size.segmentCount} SMS instead of ${overhead.gsmSegmentCount}.`}
          action={
            isReplaceable(overhead.character) && (
              <TextButton
                label="Replace"
                aria-label="Replace with plain punctuation"
                color="warning"
                onPress={() => onChangeBody(plainBody)}
              />
            )
          }
        />
      )}
    </>
  );
}
