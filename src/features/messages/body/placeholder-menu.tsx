import { useWindowDimensions, View } from 'react-native';

import { Chip, IconButton, Text, TextButton } from '@/components/ui';
import { PLACEHOLDERS } from '@rules/sms-text';

/** In a narrower window, the toggle's label would wrap the toolbar to a second line. */
const MIN_WINDOW_WIDTH_FOR_LABEL = 350;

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
        Tap to insert. Filled in for each person.
      </Text>
    </View>
  );
}

export function PlaceholderMenuToggle({
  isOpen,
  onPress,
}: {
  isOpen: boolean;
  onPress: () => void;
}) {
  const { width } = useWindowDimensions();
  const icon = isOpen ? 'chevron-up' : 'add';
  const label = `${isOpen ? 'Hide' : 'Show'} name, task and deadline placeholders`;

  return width < MIN_WINDOW_WIDTH_FOR_LABEL ? (
    <IconButton
      icon={icon}
      label={label}
      size={20}
      color="accent"
      className="-mr-3"
      onPress={onPress}
    />
  ) : (
    <TextButton icon={icon} label="Name" aria-label={label} onPress={onPress} />
  );
}
