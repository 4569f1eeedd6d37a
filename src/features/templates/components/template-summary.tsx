import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { Template } from '@/lib/api/types';
import { splitPlaceholders } from '@rules/sms-text';

/** The title and the start of the body, with its placeholders highlighted. */
export function TemplateSummary({ template }: { template: Template }) {
  return (
    <View className="gap-1">
      <Text variant="rowTitle" numberOfLines={2}>
        {template.title}
      </Text>
      <Text color="muted" numberOfLines={3} className="text-md">
        {splitPlaceholders(template.body).map(({ text, isPlaceholder }, index) =>
          isPlaceholder ? (
            <Text key={index} variant="label" color="accent">
              {text}
            </Text>
          ) : (
            text.replace(/\s+/g, ' ')
          ),
        )}
      </Text>
    </View>
  );
}
