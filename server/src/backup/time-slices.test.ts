import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { mapInSlices } from './time-slices.js';

describe('mapInSlices', () => {
  it('lets other tasks run after an item that exceeds the time slice', async () => {
    vi.useFakeTimers({ toFake: ['performance'] });
    onTestFinished(() => void vi.useRealTimers());
    let hasOtherTaskRun = false;
    setImmediate(() => (hasOtherTaskRun = true));

    const results = await mapInSlices([0, 100, 0], (durationMs) => {
      vi.advanceTimersByTime(durationMs);
      return hasOtherTaskRun;
    });

    expect(results).toEqual([false, false, true]);
  });
});
