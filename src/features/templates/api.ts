import { defineCollection, useCollection, useCollectionRecord } from '@/features/sync/collection';
import type { Local } from '@/features/sync/types';
import { useCreateRecord, useUpdateRecord } from '@/features/sync/write-hooks';
import type { QueryState } from '@/lib/api/query-state';
import type { Template } from '@/lib/api/types';

import { searchTemplates } from './search-templates';

export const templateCollection = defineCollection({
  name: 'template',
  path: '/templates',
  getSortText: (template) => template.title,
  buildEmptyRecord: (id, updatedAt) => ({ id, title: '', body: '', updatedAt }),
  applyWrite: (template, { action, input }) =>
    action === 'delete' ? null : { ...template, ...input },
  toInput: ({ title, body }) => ({ title, body }),
});

export function useTemplates(search = ''): QueryState<Local<Template>[]> {
  const query = useCollection(templateCollection);
  return { ...query, data: query.data && searchTemplates(query.data, search) };
}

export const useTemplate = (id: string | undefined) => useCollectionRecord(templateCollection, id);
export const useCreateTemplate = () => useCreateRecord('template');
export const useUpdateTemplate = () => useUpdateRecord('template');
