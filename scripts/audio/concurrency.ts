/** Calls `runTask` for each input, with at most `maxConcurrency` calls pending. */
export async function runConcurrently<Input>(
  inputs: readonly Input[],
  maxConcurrency: number,
  runTask: (input: Input) => Promise<void>,
): Promise<void> {
  // The workers share one iterator, so each input goes to exactly one of them.
  const remainingInputs = inputs.values();

  async function runWorker(): Promise<void> {
    for (const input of remainingInputs) {
      await runTask(input);
    }
  }

  await Promise.all(Array.from({ length: maxConcurrency }, runWorker));
}
