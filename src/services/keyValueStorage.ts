/** The part of AsyncStorage's interface that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
