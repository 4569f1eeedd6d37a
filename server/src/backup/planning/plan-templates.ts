import { bodySchema } from '../../messages/message-field-schemas.js';
import { templateTitleSchema } from '../../templates/templates.dto.js';
import type { TemplateRecord } from '../../templates/templates.repository.js';
import { indexById } from '../account-records.js';
import { combineCellResults } from '../parsing/rejection.js';
import type { Table } from '../parsing/table.js';
import { parseTextCell } from '../parsing/text-cell.js';
import {
  diffFields,
  type PlanContext,
  type PlannedRow,
  planRows,
  UNCHANGED,
} from './planned-row.js';

export function planTemplates(
  table: Table,
  storedTemplates: readonly TemplateRecord[],
  context: PlanContext,
): Promise<PlannedRow<TemplateRecord>[]> {
  const storedById = indexById(storedTemplates);
  return planRows(table, context, ({ id, cells }) => {
    const stored = storedById.get(id);
    const { value: values, error } = combineCellResults({
      title: parseTextCell(cells.title, templateTitleSchema, stored?.title),
      body: parseTextCell(cells.body, bodySchema, stored?.body),
    });
    if (error) return { error };

    const fields = diffFields(stored, values);
    if (fields.length === 0) return UNCHANGED;
    const record = { id, ...values, updatedAt: context.currentTime };
    return { value: { storedId: stored?.id, record, label: record.title, fields } };
  });
}
