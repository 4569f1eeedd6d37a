import { z } from 'zod';
import { textSchema } from '../../common/schemas.js';

const RECEIPT_STATUS_BY_CODE = {
  '1': 'delivered',
  '2': 'undelivered',
  '4': 'accepted',
  '8': 'accepted',
  '16': 'rejected',
} as const;

export const receiptQuerySchema = z.object({
  reference: textSchema,
  signature: z.string().default(''),
  status: z.enum(['1', '2', '4', '8', '16']).transform((code) => RECEIPT_STATUS_BY_CODE[code]),
});

export type ReceiptQuery = z.infer<typeof receiptQuerySchema>;

export const inboundQuerySchema = z.object({ secret: z.string().default('') });

export type InboundQuery = z.infer<typeof inboundQuerySchema>;

/** A text from a phone number. Binary content and alphanumeric senders do not match. */
export const inboundTextSchema = z.object({
  from: z.string().regex(/^\+?\d{5,17}$/),
  text: z.string(),
});
