import { z } from 'zod';
import { type ErrorCode, FIELD_ERROR_CODES, STATUS_BY_ERROR_CODE } from './error-codes.js';

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

const fieldErrorSchema = z
  .object({
    field: z.string().meta({ description: 'Dotted path, such as `recipients.2.phoneE164`.' }),
    code: z.enum(FIELD_ERROR_CODES).meta({ id: 'FieldErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'FieldError' });

export const apiErrorSchema = z
  .object({
    statusCode: z.number(),
    code: errorCodeSchema,
    message: z.string(),
    fieldErrors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'ApiError' });

export type ApiErrorDto = z.infer<typeof apiErrorSchema>;
