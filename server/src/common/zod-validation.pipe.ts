import { type ArgumentMetadata, Injectable, type PipeTransform } from '@nestjs/common';
import { z } from 'zod';
import { createValidationError } from './errors/api-error.js';
import { convertToFieldErrors } from './errors/field-errors.js';

/**
 * Parses each argument that declares a `schema`. Nest's StandardSchemaValidationPipe passes neither
 * the parameter's name nor the rejected input to its exception factory, and `fieldErrors` needs both.
 */
@Injectable()
export class ZodValidationPipe implements PipeTransform {
  transform(value: unknown, { schema, data: parameterName }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) {
      return value;
    }
    const result = schema.safeParse(value, { reportInput: true });
    if (!result.success) {
      throw createValidationError(convertToFieldErrors(result.error, parameterName ?? 'request'));
    }
    return result.data;
  }
}
