import { View } from 'react-native';
import { twJoin } from 'tailwind-variants';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Tone, TONE_BACKGROUND_CLASSES } from './theme';

const AVATAR_TONES: Tone[] = ['info', 'secondary', 'tertiary', 'warning', 'success'];

type AvatarProps = {
  name: string;
  /** Replaces the initials. */
  icon?: IconName;
  /** Defaults to a tone derived from `name`, so a person has one color on every screen. */
  tone?: Tone;
  size?: number;
};

export function Avatar({ name, icon, tone = selectTone(name), size = 40 }: AvatarProps) {
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      className={twJoin('items-center justify-center rounded-full', TONE_BACKGROUND_CLASSES[tone])}
      style={{ width: size, height: size }}
    >
      {icon || !initials ? (
        <Icon name={icon ?? 'person'} size={size * 0.48} color={tone} />
      ) : (
        <Text
          allowFontScaling={false}
          color={tone}
          className="font-semibold"
          style={{ fontSize: size * 0.36 }}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

function selectTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'info';
}
