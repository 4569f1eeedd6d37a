import type { FieldError } from '../../common/errors/api-error.js';
import { PHONE_NUMBER_ERRORS } from '../../rules/phone-number.js';
import { type ColumnName, TAB_COLUMNS } from '../sheet/sheet-format.js';

const TAB_REJECTION_CODES = ['missing_column', 'duplicate_column', 'duplicate_tab'] as const;

const CELL_REJECTION_CODES = [
  'required',
  'too_long',
  'invalid_text',
  'formula_error',
  'invalid_date',
  'ambiguous_date',
  'nonexistent_date',
  'missing_time',
  'invalid_repeat',
  'ambiguous_phone',
  'phone_not_text',
  ...PHONE_NUMBER_ERRORS,
] as const;

const RECORD_REJECTION_CODES = [
  'duplicate_id',
  'unknown_parent',
  'parent_rejected',
  'parent_changed',
  'ambiguous_group_name',
  'group_mismatch',
  'invalid_source_group',
  'duplicate_phone',
  'already_scheduled',
  'too_many_people',
  'no_recipients',
  'message_not_editable',
  'send_at_too_soon',
  'repeat_until_before_send_at',
  'placeholder_field_missing',
] as const;

export const REJECTION_CODES = [
  ...TAB_REJECTION_CODES,
  ...CELL_REJECTION_CODES,
  ...RECORD_REJECTION_CODES,
] as const;

export interface CellError {
  code: (typeof REJECTION_CODES)[number];
  /** Every valid reading of an ambiguous date (YYYY-MM-DD) or phone number (E.164). */
  readings?: string[];
  limit?: number;
  otherRowNumber?: number;
}

interface RowError extends CellError {
  column: ColumnName;
}

export interface TabError extends CellError {
  rowNumber: number;
  column: ColumnName | null;
  value: string;
}

type Result<Value, Failure> =
  { value: Value; error?: undefined } | { value?: undefined; error: Failure };

export type CellResult<Value> = Result<Value, CellError>;
export type RowResult<Value> = Result<Value, RowError>;

/** A message's fields and their error codes have the same names in the API and in the sheet. */
export function convertFieldError(fieldError: FieldError): RowError {
  const code = REJECTION_CODES.find((name) => name === fieldError.code);
  const column = TAB_COLUMNS.Messages.find((name) => name === fieldError.field);
  if (!code || !column) {
    throw new Error(`No rejection is defined for ${fieldError.code} on ${fieldError.field}`);
  }
  return { code, column };
}

/** Returns the values of `results` by column, or the first error and its column. */
export function combineCellResults<Values extends Partial<Record<ColumnName, unknown>>>(results: {
  [Column in keyof Values]: CellResult<Values[Column]>;
}): RowResult<Values> {
  const values: Partial<Record<ColumnName, unknown>> = {};
  for (const [column, result] of Object.entries(results) as [ColumnName, CellResult<unknown>][]) {
    if (result.error) return { error: { ...result.error, column } };
    values[column] = result.value;
  }
  return { value: values as Values };
}
