import { type SQL, sql } from 'drizzle-orm';
import { unnestRows } from '../database/unnest-rows.js';

/** A message's primary key. `messageId` alone is unique only within one account. */
export type MessageKey = { userId: string; messageId: string };

export function serializeMessageKey({ userId, messageId }: MessageKey): string {
  return `${userId}/${messageId}`;
}

/** Returns `keys` as a subquery, for `(user_id, message_id) IN`. */
export function selectMessageKeys(keys: MessageKey[]): SQL {
  return sql`(SELECT * FROM ${unnestRows('message_key', keys, { userId: 'text', messageId: 'uuid' })})`;
}
