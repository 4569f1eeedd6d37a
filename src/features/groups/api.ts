import { useMutation, useQueryClient } from '@tanstack/react-query';

import { messageKeys } from '@/features/messages/api/keys';
import { defineCollection, useCollection, useCollectionRecord } from '@/features/sync/collection';
import { useCreateRecord, useUpdateRecord } from '@/features/sync/write-hooks';
import { useApiClient } from '@/lib/api/client';
import type { Group, GroupChangeRequest, GroupChangeResult, GroupUsage } from '@/lib/api/types';

export const groupCollection = defineCollection({
  name: 'group',
  path: '/groups',
  getSortText: (group) => group.name,
  buildEmptyRecord: (id, createdAt) => ({
    id,
    name: '',
    members: [],
    createdAt,
    updatedAt: createdAt,
  }),
  applyWrite: (group, { action, input }) => {
    // The server assigns member ids. Until then the number, unique in a group, serves as one.
    const members = input.members?.map((member) => ({ name: '', ...member, id: member.phoneE164 }));
    return action === 'delete' ? null : { ...group, ...input, members: members ?? group.members };
  },
  toInput: toGroupInput,
});

export function toGroupInput(group: Group) {
  return {
    name: group.name,
    members: group.members.map(({ name, phoneE164 }) => ({ name, phoneE164 })),
  };
}

export const useGroups = () => useCollection(groupCollection);
export const useGroup = (id: string | undefined) => useCollectionRecord(groupCollection, id);
export const useCreateGroup = () => useCreateRecord('group');
export const useUpdateGroup = () => useUpdateRecord('group');

/** A mutation, because the count is read once after a save and must not come from the cache. */
export function useFetchGroupUsage() {
  const api = useApiClient();

  return useMutation({
    mutationFn: async (id: string) =>
      (await api.get<GroupUsage>(`/groups/${id}/scheduled-messages`)).data,
  });
}

export function useUpdateGroupMessages() {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async ({ id, ...change }: { id: string } & GroupChangeRequest) =>
      (await api.post<GroupChangeResult>(`/groups/${id}/update-messages`, change)).data,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: messageKeys.all });
    },
  });
}
