import { ActivityIndicator } from 'react-native';

import { type TextColor, useThemeColor } from './theme';

export function Spinner({ color = 'muted' }: { color?: TextColor }) {
  return <ActivityIndicator aria-label="In progress" color={useThemeColor(color)} />;
}
