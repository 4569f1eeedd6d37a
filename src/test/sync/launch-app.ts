import { act, renderHookAsync } from '@testing-library/react-native';

import { useDeleteAccount, useReauthenticate, useSignIn, useSignOut } from '@/features/auth/api';
import { useExpiredSession, useIsSignedIn } from '@/features/auth/session';
import * as groupApi from '@/features/groups/api';
import * as messageApi from '@/features/messages/api';
import { useUpdateProfile, useUserQuery } from '@/features/profile/api';
import { useIsOnline, useMutationQueue, usePendingChangeCount } from '@/features/sync/hooks';
import { useRemoveRecord } from '@/features/sync/write-hooks';
import * as templateApi from '@/features/templates/api';
import type { AppServices } from '@/lib/services';

import { createProviders } from '../render';
import type { FakeServer } from './fake-server';

type View = { messageId?: string; search?: string };

function useDataLayer({ messageId, search }: View) {
  return {
    isOnline: useIsOnline(),
    isSignedIn: useIsSignedIn(),
    expiredSession: useExpiredSession(),
    pendingChangeCount: usePendingChangeCount(),
    queue: useMutationQueue(),
    user: useUserQuery(),
    messages: messageApi.useMessages(search ? { search } : { filter: 'upcoming' }),
    message: messageApi.useMessage(messageId),
    recents: messageApi.useRecents(),
    groups: groupApi.useGroups(),
    templates: templateApi.useTemplates(search),
    actions: {
      createMessage: messageApi.useCreateMessage().mutateAsync,
      updateMessage: messageApi.useUpdateMessage().mutateAsync,
      cancelMessage: messageApi.useCancelMessage().mutateAsync,
      deleteMessage: messageApi.useDeleteMessage().mutateAsync,
      resendMessage: messageApi.useResendMessage().mutateAsync,
      createGroup: groupApi.useCreateGroup().mutateAsync,
      deleteGroup: useRemoveRecord('group', 'delete').mutateAsync,
      createTemplate: templateApi.useCreateTemplate().mutateAsync,
      updateTemplate: templateApi.useUpdateTemplate().mutateAsync,
      updateProfile: useUpdateProfile().mutateAsync,
      signIn: useSignIn().mutateAsync,
      signOut: useSignOut().mutateAsync,
      reauthenticate: useReauthenticate().mutateAsync,
      deleteAccount: useDeleteAccount().mutateAsync,
    },
  };
}

export type App = Awaited<ReturnType<typeof launchApp>>;

type Actions = ReturnType<typeof useDataLayer>['actions'];

/** Advances Jest's fake clock. The default lets every request that needs no timer finish. */
export async function advanceTime(durationMs = 20) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Mounts the hooks that the screens use, on Jest's fake timers. With the `services` of an earlier
 * launch it starts from what that launch stored; without them it starts signed in.
 */
export async function launchApp(server: FakeServer, services?: AppServices) {
  const providers = await createProviders({ api: server, services, isSignedIn: !services });
  const hook = await renderHookAsync(useDataLayer, {
    wrapper: providers.wrapper,
    initialProps: {},
  });
  await advanceTime();

  return {
    services: providers.services,
    get state() {
      return hook.result.current;
    },
    async runAction<Result>(action: (actions: Actions) => Promise<Result>): Promise<Result> {
      const [outcome] = await act(() => Promise.allSettled([action(hook.result.current.actions)]));
      await advanceTime();
      if (outcome.status === 'rejected') {
        throw outcome.reason;
      }
      return outcome.value;
    },
    /** Starts `action` without waiting for its reply. */
    async startAction(action: (actions: Actions) => Promise<unknown>) {
      await act(async () => {
        void action(hook.result.current.actions);
        await jest.advanceTimersByTimeAsync(0);
      });
    },
    async openView(view: View) {
      await hook.rerenderAsync(view);
      await advanceTime();
    },
    async setOffline(isOffline: boolean) {
      server.setOffline(isOffline);
      await advanceTime();
    },
    /** Sets the account that Google's prompt returns, or null for dismissing the prompt. */
    setGoogleAccount(userId: string | null) {
      providers.services.googleAuth.signIn = () =>
        Promise.resolve(userId === null ? null : { idToken: userId, serverAuthCode: null });
    },
    terminate: () => hook.unmountAsync(),
  };
}

export async function launchOfflineApp(server: FakeServer) {
  const app = await launchApp(server);
  await app.setOffline(true);
  return app;
}
