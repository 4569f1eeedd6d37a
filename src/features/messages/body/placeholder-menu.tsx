import { View } from 'react-native';

import { Chip, Text } from '@/components/ui';
import { PLACEHOLDERS } from '@rules/sms-text';

const PLACEHOLDER_LABELS: Record<(typeof PLACEHOLDERS)[number], string> = {
  '{first name}': 'First name',
  '{task}': 'Task',
  '{deadline}': 'Deadline',
};

/** Inline, because a sheet would close the keyboard and hide the cursor. */
export function PlaceholderMenu({ onSelect }: { onSelect: (placeholder: string) => void }) {
  return (
    <View className="pt-1.5 pb-2.5">
      <View className="flex-row flex-wrap gap-x-2">
        {PLACEHOLDERS.map((placeholder) => (
          <Chip
            key={placeholder}
            variant="accent"
            label={PLACEHOLDER_LABELS[placeholder]}
            aria-label={`Insert ${PLACEHOLDER_LABELS[placeholder].toLowerCase()}`}
            onPress={() => onSelect(placeholder)}
          />
        ))}
      </View>
      <Text variant="caption" color="muted" className="pt-0.5">
        Tap to insert. We fill it in for each person.
      </Text>
    </View>
  );
}
