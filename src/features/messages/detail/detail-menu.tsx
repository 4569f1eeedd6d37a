import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Divider, IconButton, ListRow, Sheet } from '@/components/ui';

export function openDuplicate(messageId: string) {
  router.navigate(`/messages/new?duplicateOf=${messageId}`);
}

export function DetailMenu({ messageId, onDelete }: { messageId: string; onDelete: () => void }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(runAction: () => void) {
    setIsOpen(false);
    runAction();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="More actions" onClose={() => setIsOpen(false)}>
        <View>
          <ListRow
            icon="copy-outline"
            tone="accent"
            title="Duplicate"
            subtitle="Start a new message from this one"
            trailing={null}
            onPress={() => selectOption(() => openDuplicate(messageId))}
          />
          <Divider />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete"
            subtitle="Remove it and its history"
            trailing={null}
            onPress={() => selectOption(onDelete)}
          />
        </View>
      </Sheet>
    </>
  );
}
