import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { messageKeys } from '@/features/messages/api/keys';
import { useApiClient } from '@/lib/api/client';
import { type QueryState, toQueryState } from '@/lib/api/query-state';
import type { UpdateProfileRequest, User } from '@/lib/api/types';

export const USER_QUERY_KEY = ['/me'];

export function useUserQuery(): QueryState<User> {
  const api = useApiClient();
  const query = useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.get<User>('/me', { signal })).data,
  });

  return toQueryState(query, query.data);
}

export function useUpdateProfile() {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    // A scope runs the requests in sequence, so that the last change wins.
    scope: { id: 'profile' },
    mutationFn: async (request: UpdateProfileRequest) =>
      (await api.patch<User>('/me', request)).data,
    onSuccess: async (user, { timeZone }) => {
      await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
      queryClient.setQueryData(USER_QUERY_KEY, user);
      if (timeZone !== undefined) {
        // Repeats keep their local time, so their instants have moved.
        void queryClient.invalidateQueries({ queryKey: messageKeys.all });
      }
    },
  });
}
