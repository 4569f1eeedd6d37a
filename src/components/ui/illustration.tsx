import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Icon, type IconName } from './icon';
import { type Tone, useThemeColor } from './theme';

/** Two speech bubbles, the front one holding `icon`. */
export function Illustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  return (
    <View aria-hidden className="h-[120px] w-[200px]">
      <Svg width={200} height={120}>
        <G transform="rotate(-5 74 32)">
          <Path
            d="M22 8h104a18 18 0 0 1 18 18v14a18 18 0 0 1-18 18H8a4 4 0 0 1-4-4V26A18 18 0 0 1 22 8Z"
            fill={useThemeColor('card')}
            stroke={useThemeColor('border')}
          />
          <Path
            d="M22 25h104M22 41h60"
            stroke={useThemeColor('elevated')}
            strokeWidth={7}
            strokeLinecap="round"
          />
        </G>
        <Path
          d="M73 60h104a18 18 0 0 1 18 18v30a4 4 0 0 1-4 4H73a18 18 0 0 1-18-18V78a18 18 0 0 1 18-18Z"
          transform="rotate(4 125 86)"
          fill={useThemeColor(`${tone}-soft`)}
          stroke={useThemeColor(tone)}
          strokeDasharray="3 2.5"
        />
      </Svg>
      <View className="absolute top-[60px] left-[55px] h-[52px] w-[140px] items-center justify-center">
        <Icon name={icon} size={26} color={tone} />
      </View>
    </View>
  );
}
