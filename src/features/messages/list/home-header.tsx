import { useWindowDimensions } from 'react-native';

import { Button, IconButton, TabHeader } from '@/components/ui';

/** Below this width, at the default font scale, the title and the button's label don't both fit. */
const MIN_LABELED_WIDTH = 375;

type HomeHeaderProps = { onSearchPress: () => void; onSelfTaskPress: () => void };

export function HomeHeader({ onSearchPress, onSelfTaskPress }: HomeHeaderProps) {
  const { width, fontScale } = useWindowDimensions();
  const selfTaskButtonProps = {
    label: 'Remind me',
    icon: 'alarm-outline',
    onPress: onSelfTaskPress,
  } as const;

  return (
    <TabHeader title="Messages">
      <IconButton icon="search" label="Search" isFilled onPress={onSearchPress} />
      {width / fontScale >= MIN_LABELED_WIDTH ? (
        <Button variant="accent" size="pill" {...selfTaskButtonProps} />
      ) : (
        <IconButton color="accent" isFilled {...selfTaskButtonProps} />
      )}
    </TabHeader>
  );
}
