import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, IconButton, Text } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { formatPhoneNumber } from '@/lib/phone-numbers';

import type { Person } from './person';

export function PersonRow({ person, onRemove }: { person: Person; onRemove: () => void }) {
  const number = formatPhoneNumber(person.phoneE164, useProfile().region);
  const title = person.name || number;

  return (
    <PersonRowLayout name={person.name} title={title} subtitle={person.name ? number : 'No name'}>
      <IconButton
        icon="remove-circle-outline"
        label={`Remove ${title}`}
        color="muted"
        className="-mr-2.5"
        onPress={onRemove}
      />
    </PersonRowLayout>
  );
}

type PersonRowLayoutProps = {
  name: string;
  title: string;
  subtitle: string;
  isMuted?: boolean;
  /** The control at the end of the row. */
  children: ReactNode;
};

export function PersonRowLayout({
  name,
  title,
  subtitle,
  isMuted,
  children,
}: PersonRowLayoutProps) {
  const tone = isMuted ? 'muted' : undefined;

  return (
    <View className="min-h-[62px] flex-row items-center gap-3 py-2.5">
      <Avatar name={name} tone={tone} />
      <View className="flex-1">
        <Text variant="rowTitle" color={tone} numberOfLines={2} className="text-left">
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
