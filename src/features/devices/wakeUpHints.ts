import type { BluetoothDeviceKind } from '@/bluetooth/classifyDevice';

/** Most equipment switches its radio off while it is idle. */
export const WAKE_UP_HINTS: Record<BluetoothDeviceKind, string> = {
  bike: 'Pedal for a few seconds to wake your bike.',
  rower: 'Take a stroke to wake your rower.',
  ski: 'Pull the handles to wake your ski trainer.',
  elliptical: 'Take a few strides to wake your elliptical.',
  dumbbell: 'Pick up a dumbbell to wake it.',
  hrm: 'Put your heart rate monitor on to wake it.',
  scale: 'Tap your scale with a foot to wake it.',
};
