const TICK_MS = 200;

/** Waits for `work`, calling `tick` meanwhile. A progress report that throws to stop a job is then heard at once. */
export function whileTicking<T>(work: Promise<T>, tick: () => void): Promise<T> {
  let timer: ReturnType<typeof setInterval>;
  return new Promise<T>((resolve, reject) => {
    work.then(resolve, reject);
    timer = setInterval(() => {
      try {
        tick();
      } catch (error) {
        reject(error);
      }
    }, TICK_MS);
  }).finally(() => clearInterval(timer));
}
