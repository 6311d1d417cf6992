/** Keeps the app running while a workout records with the screen locked. Neither call throws. */
export interface BackgroundExecution {
  /**
   * Does nothing while running or without Bluetooth permission. A repeated call retries a start
   * that the platform refused. `workoutTitle` is shown where the platform needs a notice.
   */
  start(workoutTitle: string): void;
  stop(): void;
}
