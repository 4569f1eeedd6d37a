import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { USER_QUERY_KEY } from '@/features/profile/api';
import { TRANSIENT_QUERY_OPTIONS } from '@/features/sync/cache/cache-persistence';
import { LONG_REQUEST_TIMEOUT_MS, useApiClient } from '@/lib/api/client';
import { listAllContacts } from '@/lib/contacts-service';
import { useServices } from '@/lib/services';

import type { BackupResult, BackupRunList, RestorePreview, RestoreResult } from './types';

const RUNS_QUERY_KEY = ['/backup/runs'];
const PREVIEW_PATH = '/restore/preview';
const RUN_MUTATION_KEY = ['backup-run'];
const LONG_REQUEST_CONFIG = { timeout: LONG_REQUEST_TIMEOUT_MS };

export function useBackupRuns() {
  const api = useApiClient();

  return useQuery({
    queryKey: RUNS_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.get<BackupRunList>('/backup/runs', { signal })).data,
  });
}

/** The server allows one backup or restore per user at a time. */
export function useIsRunInProgress(): boolean {
  return useIsMutating({ mutationKey: RUN_MUTATION_KEY }) > 0;
}

export function useBackUpRecords() {
  const api = useApiClient();

  return useBackupMutation(
    async (request: { overwrite: boolean }) =>
      (await api.post<BackupResult>('/backup', request, LONG_REQUEST_CONFIG)).data,
  );
}

/** The mutation resolves to the number of contacts. An empty address book leaves the sheet as it is. */
export function useBackUpContacts() {
  const api = useApiClient();
  const services = useServices();

  return useBackupMutation(async () => {
    const contacts = await listAllContacts(services.contacts);
    if (contacts.length > 0) {
      await api.post('/contacts/backup', { contacts }, LONG_REQUEST_CONFIG);
    }
    return contacts.length;
  });
}

function useBackupMutation<Result, Request = void>(
  mutationFn: (request: Request) => Promise<Result>,
) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: RUN_MUTATION_KEY,
    mutationFn,
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: RUNS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
    },
  });
}

export function useRestorePreview() {
  const api = useApiClient();

  return useQuery({
    queryKey: [PREVIEW_PATH],
    queryFn: async ({ signal }) =>
      (await api.post<RestorePreview>(PREVIEW_PATH, {}, { ...LONG_REQUEST_CONFIG, signal })).data,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useConfirmRestore() {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: RUN_MUTATION_KEY,
    mutationFn: async (planHash: string) =>
      (await api.post<RestoreResult>('/restore/confirm', { planHash }, LONG_REQUEST_CONFIG)).data,
    // Also after an error, because a restore whose reply was lost has still been applied.
    onSettled: () => {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => !queryKey.includes(PREVIEW_PATH),
      });
    },
  });
}
