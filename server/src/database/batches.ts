/** Keeps a statement below PostgreSQL's 65,535 parameters, and quick to build on the event loop. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
