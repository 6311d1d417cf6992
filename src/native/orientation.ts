import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { ScreenOrientation } from '@/services/orientation';

function setLock(lock: OrientationLock): void {
  lockAsync(lock).catch((error: unknown) => console.warn('Orientation lock failed:', error));
}

export const nativeOrientation: ScreenOrientation = {
  allowRotation() {
    setLock(OrientationLock.DEFAULT);
    return () => setLock(OrientationLock.PORTRAIT_UP);
  },
};
