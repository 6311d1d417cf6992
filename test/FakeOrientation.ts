import type { Cancel } from '@/services/clock';
import type { ScreenOrientation } from '@/services/orientation';

export class FakeOrientation implements ScreenOrientation {
  isRotationAllowed = false;

  allowRotation(): Cancel {
    this.isRotationAllowed = true;
    return () => (this.isRotationAllowed = false);
  }
}
