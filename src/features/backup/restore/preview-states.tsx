import { View } from 'react-native';

import { Card, EmptyState, ErrorState, SkeletonCard, Text } from '@/components/ui';
import { getErrorCode, getErrorMessage } from '@/lib/api/errors';
import { navigateBack } from '@/lib/navigation';

import { GoogleAccessState } from '../components/google-access';

export function PreviewSkeleton() {
  return (
    <View className="gap-3 pt-1">
      <View className="flex-row gap-2">
        {['add', 'update', 'reject'].map((key) => (
          <Card key={key} className="flex-1 gap-3 py-4">
            <View className="size-7 rounded-lg bg-elevated" />
            <View className="h-3 w-3/4 rounded-full bg-elevated" />
          </Card>
        ))}
      </View>
      <Text variant="caption" color="muted">
        Reading your spreadsheet. A large one takes a while.
      </Text>
      <SkeletonCard className="mt-8" />
    </View>
  );
}

export function PreviewError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  switch (getErrorCode(error)) {
    case 'reauth_required':
      return <GoogleAccessState onSignedIn={onRetry} />;
    case 'backup_not_found':
      return (
        <EmptyState
          icon="cloud-outline"
          title="No backup yet"
          description="There’s no “Sendcue Backup” spreadsheet in your Drive. Back up first, then edit it and restore it here."
          action={{ label: 'Back to Settings', variant: 'secondary', onPress: navigateBack }}
        />
      );
    default:
      return (
        <ErrorState
          title="Couldn’t read your backup"
          description={getErrorMessage(error)}
          onRetry={onRetry}
        />
      );
  }
}
