import { describe, expect, it, vi } from 'vitest';
import { SerialTask } from './serial-task.js';

function createTask() {
  const runBatch = vi.fn(() => Promise.resolve());
  const onError = vi.fn();
  return { runBatch, onError, task: new SerialTask(runBatch, onError) };
}

describe('SerialTask', () => {
  it('coalesces the requests made during a run into one more run', async () => {
    const { task, runBatch } = createTask();
    runBatch.mockImplementationOnce(() => {
      task.requestRun();
      task.requestRun();
      return Promise.resolve();
    });

    task.requestRun();
    await task.getActiveRun();

    expect(runBatch).toHaveBeenCalledTimes(2);
  });

  it('passes the error of a run to onError instead of rejecting', async () => {
    const { task, runBatch, onError } = createTask();
    const error = new Error('Connection lost');
    runBatch.mockRejectedValueOnce(error);

    task.requestRun();
    await task.getActiveRun();

    expect(onError).toHaveBeenCalledExactlyOnceWith(error);
  });
});
