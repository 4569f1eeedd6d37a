import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-variants';

export type TouchableProps = PressableProps & { 'aria-label': string };

/** The base of every control: it has a role and a label, and dims while pressed. */
export function Touchable({ className, ...props }: TouchableProps) {
  return <Pressable role="button" className={twMerge('active:opacity-60', className)} {...props} />;
}
