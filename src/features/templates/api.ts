import { useMemo } from 'react';

import { defineCollection, useCollection, useCollectionRecord } from '@/features/sync/collection';
import type { Local } from '@/features/sync/types';
import { useCreateRecord, useUpdateRecord } from '@/features/sync/write-hooks';
import type { QueryState } from '@/lib/api/query-state';
import type { Template } from '@/lib/api/types';
import { containsSearchWords, normalizeSearchText } from '@/lib/text';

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
  const { data: templates, ...state } = useCollection(templateCollection);
  const isSearching = search.trim() !== '';

  const searchIndex = useMemo(
    () =>
      (isSearching ? templates : undefined)?.map((template) => ({
        template,
        text: normalizeSearchText(`${template.title} ${template.body}`),
      })),
    [isSearching, templates],
  );
  const matches = useMemo(
    () =>
      searchIndex
        ?.filter(({ text }) => containsSearchWords(text, search))
        .map(({ template }) => template),
    [searchIndex, search],
  );

  return { ...state, data: matches ?? templates };
}

export const useTemplate = (id: string | undefined) => useCollectionRecord(templateCollection, id);
export const useCreateTemplate = () => useCreateRecord('template');
export const useUpdateTemplate = () => useUpdateRecord('template');
