import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Text } from './text';

const getBubbleClasses = tv({
  base: 'max-w-[88%] rounded-[18px] px-3.5 py-2.5',
  variants: {
    variant: {
      outgoing: 'self-end rounded-br-[4px] bg-primary',
      scheduled: 'self-end rounded-br-[4px] border border-dashed border-accent bg-accent-soft',
      incoming: 'self-start rounded-bl-[4px] bg-elevated',
    },
  },
});

type SmsBubbleProps = {
  variant: 'outgoing' | 'scheduled' | 'incoming';
  text: string;
  numberOfLines?: number;
};

export function SmsBubble({ variant, text, numberOfLines }: SmsBubbleProps) {
  return (
    <View className={getBubbleClasses({ variant })}>
      <Text
        selectable={numberOfLines === undefined}
        numberOfLines={numberOfLines}
        color={variant === 'outgoing' ? 'on-primary' : 'foreground'}
      >
        {text}
      </Text>
    </View>
  );
}
