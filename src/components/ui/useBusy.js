import { useRef, useState } from 'react';

/**
 * For buttons that start something slow: while one task runs, no other starts.
 * @returns {[isBusy: boolean, run: (task: () => Promise<unknown>) => Promise<void>]}
 */
export function useBusy() {
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);

  /** @param {() => Promise<unknown>} task */
  async function run(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await task().finally(() => {
      isRunning.current = false;
      setBusy(false);
    });
  }
  return [isBusy, run];
}
