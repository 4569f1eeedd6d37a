import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { Avatar, Button, Card, Icon, Text, Touchable } from '@/components/ui';
import { describeChange } from '@/features/sync/describe-change';
import { SyncStatus } from '@/features/sync/sync-status';
import type { Local } from '@/features/sync/types';
import type { Group } from '@/lib/api/types';

import { formatMemberCount } from '../group-text';

/** Below this width, four avatars would run under the Message button. */
const MIN_WIDE_LAYOUT_WIDTH = 375;

export function GroupCard({ group }: { group: Local<Group> }) {
  const memberCountText = formatMemberCount(group.members.length);
  const syncStatusText = group.pendingChange && describeChange(group.pendingChange).title;
  const hasMembers = group.members.length > 0;

  return (
    <Card className="mb-3 px-0">
      <Touchable
        aria-label={[group.name, memberCountText, syncStatusText].filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/groups/${group.id}`)}
        className="gap-1.5 px-3.5 py-3"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="rowTitle" numberOfLines={2}>
              {group.name}
            </Text>
            <Text variant="caption" color="muted">
              {memberCountText}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
        <SyncStatus change={group.pendingChange} variant="row" />
        {hasMembers && <MemberAvatars members={group.members} />}
      </Touchable>
      {/* A sibling of the card's Touchable, because VoiceOver cannot reach a nested control. */}
      {hasMembers && (
        <Button
          label="Message"
          aria-label={`Message ${group.name}`}
          icon="paper-plane-outline"
          variant="secondary"
          size="pill"
          className="absolute right-3.5 bottom-3"
          onPress={() => router.navigate(`/messages/new?groupId=${group.id}`)}
        />
      )}
    </Card>
  );
}

function MemberAvatars({ members }: Pick<Group, 'members'>) {
  const { width, fontScale } = useWindowDimensions();
  const avatarCount = width / fontScale < MIN_WIDE_LAYOUT_WIDTH ? 2 : 4;

  return (
    <View className="min-h-11 flex-row items-center gap-1.5">
      {members.slice(0, avatarCount).map((member) => (
        <Avatar key={member.phoneE164} name={member.name} size={32} />
      ))}
      {members.length > avatarCount && (
        <Text variant="caption" color="muted">
          +{members.length - avatarCount}
        </Text>
      )}
    </View>
  );
}
