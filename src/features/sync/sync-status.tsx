import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-variants';

import { Badge, Banner, ConfirmSheet, showErrorToast, Text, TextButton } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errors';
import { navigateBack } from '@/lib/navigation';
import { useCurrentTime } from '@/lib/use-current-time';

import { describeChange } from './describe-change';
import { useMutationQueue } from './hooks';
import { isRemoval } from './queue/queue-rules';
import type { PendingChange } from './types';

const PENDING_BADGE = { label: 'Pending sync', tone: 'warning', icon: 'sync-outline' } as const;
const REFUSED_BADGE = {
  label: 'Didn’t sync',
  tone: 'danger',
  icon: 'alert-circle-outline',
} as const;

type SyncStatusProps = {
  change: PendingChange | undefined;
  /** `row` has no controls. `detail` has Fix and Discard. In a `form`, saving is the fix. */
  variant: 'row' | 'detail' | 'form';
  className?: string;
};

/** Shows the pending or refused change of a message, group or template. */
export function SyncStatus({ change, variant, className }: SyncStatusProps) {
  if (!change) {
    return null;
  }
  return variant === 'row' ? (
    <SyncBadge change={change} className={className} />
  ) : (
    <SyncBanner change={change} isInForm={variant === 'form'} className={className} />
  );
}

function SyncBadge({ change, className }: { change: PendingChange; className?: string }) {
  const { title } = describeChange(change, useCurrentTime());

  return (
    <View className={twMerge('flex-row flex-wrap items-center gap-x-2 gap-y-1', className)}>
      <Badge {...(change.refusal ? REFUSED_BADGE : PENDING_BADGE)} />
      <Text variant="caption" color="muted" className="shrink">
        {title}
      </Text>
    </View>
  );
}

type SyncBannerProps = { change: PendingChange; isInForm: boolean; className?: string };

function SyncBanner({ change, isInForm, className }: SyncBannerProps) {
  const { submitWrite, discardMutation } = useMutationQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, description, fix, discardLabel } = describeChange(change, useCurrentTime());
  const { tone, icon } = change.refusal ? REFUSED_BADGE : PENDING_BADGE;
  const isNewRecord = change.action === 'create';

  function fixChange() {
    if (fix?.href) {
      router.push(fix.href);
      return;
    }
    submitWrite(change).then(
      () => change.action === 'delete' && navigateBack(),
      (error: unknown) => showErrorToast(getErrorMessage(error)),
    );
  }

  function discardInput() {
    setIsConfirming(false);
    discardMutation(change.id);
    if (isNewRecord || isInForm) {
      navigateBack();
    }
  }

  const actions = discardLabel !== undefined && (
    <>
      {fix && !(isInForm && fix.href) && (
        <TextButton label={fix.label} color={tone} className="justify-start" onPress={fixChange} />
      )}
      <TextButton
        label={discardLabel}
        color={tone}
        className="justify-start"
        onPress={() => (isRemoval(change) ? discardMutation(change.id) : setIsConfirming(true))}
      />
    </>
  );

  return (
    <>
      <Banner {...{ tone, icon, title, description, actions, className }} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={isNewRecord ? `Discard this ${change.resource}?` : 'Discard your changes?'}
        description={
          isNewRecord
            ? 'It’s only on this phone, so it will be gone for good.'
            : `The ${change.resource} goes back to its last synced version.`
        }
        confirmLabel={isNewRecord ? `Discard ${change.resource}` : 'Discard changes'}
        dismissLabel="Keep"
        isDestructive
        onConfirm={discardInput}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
