import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { USER_QUERY_KEY } from '@/features/profile/api';
import { useApiClient } from '@/lib/api/client';
import { ignoreRequestError, RequestError } from '@/lib/api/errors';
import type { Session } from '@/lib/api/types';
import { type GoogleAuth, useServices } from '@/lib/services';

import { useSessionContext } from './session';

/** For requests during which the server waits for Google. */
const GOOGLE_REQUEST_CONFIG = { timeout: 45_000 };

/** The mutation resolves to false when the user dismisses Google's prompt. */
export function useSignIn() {
  const api = useApiClient();
  const { googleAuth } = useServices();
  const { sessionStore } = useSessionContext();

  return useMutation({
    mutationFn: async () => {
      const session = await requestSession(api, googleAuth);
      if (session) {
        await sessionStore.getState().startSession(session);
      }
      return session !== null;
    },
  });
}

/**
 * Renews the Google grant after `reauth_required`, and keeps the current session. The mutation
 * resolves to false when the user dismisses Google's prompt.
 */
export function useReauthenticate() {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { googleAuth } = useServices();
  const { sessionStore } = useSessionContext();

  return useMutation({
    mutationFn: async () => {
      const session = await requestSession(api, googleAuth);
      if (!session) {
        return false;
      }
      revokeSession(api, session);
      if (session.user.id !== sessionStore.getState().activeSession?.userId) {
        throw new RequestError('wrong_account', 'The Google account is not the signed-in user');
      }
      queryClient.setQueryData(USER_QUERY_KEY, session.user);
      return true;
    },
  });
}

export function useSignOut() {
  const api = useApiClient();
  const { sessionStore, removeAccount } = useSessionContext();

  return useMutation({
    mutationFn: async () => {
      const { activeSession } = sessionStore.getState();
      if (activeSession) {
        revokeSession(api, activeSession);
      }
      await removeAccount();
    },
  });
}

export function useDeleteAccount() {
  const api = useApiClient();
  const { removeAccount } = useSessionContext();

  return useMutation({
    mutationFn: async () => {
      await api.delete('/me', GOOGLE_REQUEST_CONFIG);
      await removeAccount();
    },
  });
}

async function requestSession(api: AxiosInstance, googleAuth: GoogleAuth): Promise<Session | null> {
  const credential = await googleAuth.signIn();
  if (!credential) {
    return null;
  }
  return (await api.post<Session>('/auth/google', credential, GOOGLE_REQUEST_CONFIG)).data;
}

/** Best effort, so that it works offline: the device keeps no copy, and an unused token expires. */
function revokeSession(api: AxiosInstance, { token }: { token: string }) {
  const headers = { Authorization: `Bearer ${token}` };
  api.post('/auth/sign-out', {}, { headers }).catch(ignoreRequestError);
}
