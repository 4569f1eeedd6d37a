import { z } from 'zod';
import { ApiError } from './errors/api-error.js';
import { instantInputSchema } from './schemas.js';

/** The part of every write request that says when the user made it. */
export const writeStampSchema = z.object({
  updatedAt: instantInputSchema.optional().meta({
    description:
      'When the user saved. A value older than the stored one is refused as stale_write.',
  }),
});

export type WriteStamp = z.infer<typeof writeStampSchema>;

interface StoredRecord {
  updatedAt: Date;
}

export function isStaleWrite({ updatedAt }: WriteStamp, stored: StoredRecord): boolean {
  return updatedAt !== undefined && updatedAt < stored.updatedAt;
}

export function assertNotStale(write: WriteStamp, stored: StoredRecord): void {
  if (isStaleWrite(write, stored)) {
    throw new ApiError(
      'stale_write',
      `updatedAt is older than the stored value ${stored.updatedAt.toISOString()}`,
    );
  }
}

/**
 * Returns the `updatedAt` to store. A future value is clamped to `currentTime`, because one device
 * with a fast clock would otherwise make every other device's writes stale.
 */
export function resolveUpdatedAt({ updatedAt }: WriteStamp, currentTime: Date): Date {
  return updatedAt && updatedAt < currentTime ? updatedAt : currentTime;
}
