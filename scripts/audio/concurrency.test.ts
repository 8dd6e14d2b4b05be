import { runConcurrently } from './concurrency';

describe('runConcurrently', () => {
  it('runs the task once for each input', async () => {
    const processedInputs: number[] = [];

    await runConcurrently([1, 2, 3, 4, 5], 2, async (input) => {
      processedInputs.push(input);
    });

    expect(processedInputs).toEqual([1, 2, 3, 4, 5]);
  });

  it('keeps maxConcurrency tasks pending', async () => {
    let pendingCount = 0;
    let maxPendingCount = 0;

    await runConcurrently([1, 2, 3, 4, 5], 2, async () => {
      pendingCount += 1;
      maxPendingCount = Math.max(maxPendingCount, pendingCount);
      await Promise.resolve();
      pendingCount -= 1;
    });

    expect(maxPendingCount).toBe(2);
  });
});
