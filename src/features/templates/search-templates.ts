import type { Local } from '@/features/sync/types';
import type { Template } from '@/lib/api/types';
import { containsSearchWords, normalizeSearchText } from '@/lib/text';

/** Returns the templates whose title or body contains every word of `search`. */
export function searchTemplates(templates: Local<Template>[], search: string): Local<Template>[] {
  if (search === '') {
    return templates;
  }
  return templates.filter(({ title, body }) =>
    containsSearchWords(normalizeSearchText(`${title} ${body}`), search),
  );
}
