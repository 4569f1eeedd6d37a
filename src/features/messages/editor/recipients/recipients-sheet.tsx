import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import {
  Button,
  SCREEN_PADDING,
  type SheetControlProps,
  SheetFrame,
  Text,
  useSheetBottomPadding,
} from '@/components/ui';
import { PersonRow } from '@/features/contacts/person-row';
import type { Group } from '@/lib/api/types';
import { formatCount } from '@/lib/text';

import type { DraftRecipient } from './recipient-list';

type RecipientsSheetProps = SheetControlProps & {
  /** Null for the individually added recipients. */
  group: Group | null;
  recipients: DraftRecipient[];
  onRemoveRecipient: (phoneE164: string) => void;
  onRemoveGroup: (group: Group) => void;
};

export function RecipientsSheet({
  group,
  recipients,
  onRemoveRecipient,
  onRemoveGroup,
  isOpen,
  onClose,
}: RecipientsSheetProps) {
  const paddingBottom = useSheetBottomPadding();
  const title = group?.name ?? 'Recipients';

  return (
    <SheetFrame isFullHeight isOpen={isOpen} onClose={onClose}>
      <View role="dialog" aria-modal aria-label={title} className="flex-1">
        <View className="gap-1.5 px-5 pt-1 pb-2">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text color="muted">
            {formatCount(recipients.length, 'person gets', 'people get')} this message.
            {group && ' Removing someone here doesn’t change the group.'}
          </Text>
        </View>
        <BottomSheetFlatList<DraftRecipient>
          data={recipients}
          keyExtractor={(recipient) => recipient.phoneE164}
          renderItem={({ item }) => (
            <PersonRow person={item} onRemove={() => onRemoveRecipient(item.phoneE164)} />
          )}
          contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
        />
        <View className="gap-2 px-5 pt-2" style={{ paddingBottom }}>
          {group && (
            <Button
              label="Remove all from message"
              variant="destructive"
              onPress={() => onRemoveGroup(group)}
            />
          )}
          <Button label="Done" onPress={onClose} />
        </View>
      </View>
    </SheetFrame>
  );
}
