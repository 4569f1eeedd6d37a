import { z } from 'zod';
import { textSchema } from '../common/schemas.js';
import { MAX_NAME_LENGTH, MAX_RECIPIENT_COUNT } from '../rules/limits.js';

/** Bounds the work of parsing numbers. The real limit applies after duplicates are merged. */
const MAX_UNMERGED_COUNT = 5 * MAX_RECIPIENT_COUNT;
const MAX_PHONE_INPUT_LENGTH = 100;

export const personNameSchema = textSchema.trim().max(MAX_NAME_LENGTH);

export const phoneInputSchema = textSchema.max(MAX_PHONE_INPUT_LENGTH).meta({
  description: "Any common format. A national number is read in the region of the user's number.",
});

export const personInputSchema = z
  .object({ name: personNameSchema.default(''), phoneE164: phoneInputSchema })
  .meta({ id: 'PersonInput' });

export type Person = z.infer<typeof personInputSchema>;

export function createPeopleSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z
    .array(itemSchema)
    .max(MAX_UNMERGED_COUNT, `must contain at most ${MAX_RECIPIENT_COUNT} distinct numbers`);
}
