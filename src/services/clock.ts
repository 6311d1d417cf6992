export type Cancel = () => void;

/** The source of time and timers for all app logic. */
export interface Clock {
  /** Wall-clock time since the Unix epoch. It jumps when the phone's clock is set. */
  getTimeMs(): number;
  /** Time since an arbitrary origin that is fixed for the life of the process. It never jumps. */
  getMonotonicMs(): number;
  setTimeout(callback: () => void, delayMs: number): Cancel;
  setInterval(callback: () => void, intervalMs: number): Cancel;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  setInterval(callback, intervalMs) {
    const timerId = setInterval(callback, intervalMs);
    return () => clearInterval(timerId);
  },
};
