import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Card, Text, Touchable } from '@/components/ui';
import { measureLongestSms } from '@/features/messages/body/sms-size';
import { useProfile } from '@/features/profile/use-profile';
import { describeChange } from '@/features/sync/describe-change';
import { SyncStatus } from '@/features/sync/sync-status';
import type { Local } from '@/features/sync/types';
import type { Template } from '@/lib/api/types';

import { SAMPLE_MESSAGE } from '../sample-message';
import { TemplateSummary } from './template-summary';

export function TemplateCard({ template }: { template: Local<Template> }) {
  const { id, title, body, pendingChange } = template;
  const { segmentCount } = measureLongestSms(body, SAMPLE_MESSAGE, useProfile());
  const syncText = pendingChange && describeChange(pendingChange).title;

  return (
    <Card className="mb-3 px-0">
      <Touchable
        aria-label={[title, syncText, body].filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/templates/${id}`)}
        className="gap-1 px-3.5 pt-3.5 pb-2.5"
      >
        <TemplateSummary template={template} />
        <SyncStatus change={pendingChange} variant="row" className="pt-1" />
        <View className="min-h-11 justify-center">
          <Text variant="caption" color="muted">
            {segmentCount} SMS
          </Text>
        </View>
      </Touchable>
      <Button
        label="Use"
        aria-label={`Use ${title}`}
        icon="paper-plane-outline"
        variant="accent"
        size="pill"
        className="absolute right-3 bottom-2.5"
        onPress={() => router.navigate({ pathname: '/messages/new', params: { templateId: id } })}
      />
    </Card>
  );
}
