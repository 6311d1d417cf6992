export interface DailyReminder {
  /** Minutes after local midnight. */
  minuteOfDay: number;
  title: string;
  body: string;
}

/** Local notifications. The app has at most one reminder. */
export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog where it still can, and resolves with the outcome. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  schedule(reminder: DailyReminder): Promise<void>;
  cancel(): Promise<void>;
}
