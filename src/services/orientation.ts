import type { Cancel } from './clock';

/** The app is locked to portrait by default. */
export interface ScreenOrientation {
  /** Lets the screen rotate with the phone until the returned function is called. */
  allowRotation(): Cancel;
}
