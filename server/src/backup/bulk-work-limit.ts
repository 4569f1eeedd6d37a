import pLimit from 'p-limit';

const MAX_CONCURRENT_TASK_COUNT = 2;

/**
 * Queues the steps that read or write a whole account, so that any number of runs leaves the
 * connection pool and the CPU to the scheduler. A task must not wait for Google.
 */
export const limitBulkWork = pLimit(MAX_CONCURRENT_TASK_COUNT);
