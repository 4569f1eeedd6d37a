import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, IconButton, TabHeader } from '@/components/ui';

import { SelfTaskSheet } from '../self-task/self-task-sheet';

/** Below this width, at the default font scale, the title and the button's label don't both fit. */
const MIN_LABELED_WIDTH = 375;

export function HomeHeader({ onSearchPress }: { onSearchPress: () => void }) {
  const [isSelfTaskOpen, setIsSelfTaskOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const selfTaskButtonProps = {
    label: 'Remind me',
    icon: 'alarm-outline',
    onPress: () => setIsSelfTaskOpen(true),
  } as const;

  return (
    <>
      <TabHeader title="Messages">
        <IconButton icon="search" label="Search" isFilled onPress={onSearchPress} />
        {width / fontScale >= MIN_LABELED_WIDTH ? (
          <Button variant="accent" size="pill" {...selfTaskButtonProps} />
        ) : (
          <IconButton color="accent" isFilled {...selfTaskButtonProps} />
        )}
      </TabHeader>
      <SelfTaskSheet isOpen={isSelfTaskOpen} onClose={() => setIsSelfTaskOpen(false)} />
    </>
  );
}
