/** Keeps the app running while a workout records with the screen locked. Neither call throws. */
export interface BackgroundExecution {
  /** Requires Bluetooth permission. `workoutTitle` is shown where the platform needs a notice. */
  start(workoutTitle: string): void;
  stop(): void;
}
