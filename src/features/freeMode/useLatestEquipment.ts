import { useStore } from 'zustand';

import type { Equipment } from '@/api/types';
import { useAccount } from '@/features/account/AccountContext';
import { listPairedDevices } from '@/features/devices/DeviceManager';
import { EQUIPMENT_KINDS } from '@/units/equipment';

/** Returns the equipment that was most recently used, paired or connected, else the bike. */
export function useLatestEquipment(): Equipment {
  const account = useAccount();
  const workout = useStore(account.workouts.store, ({ items }) => items[0]);
  const { devices } = useStore(account.devices.store);

  const uses = EQUIPMENT_KINDS.flatMap((equipment) =>
    listPairedDevices(devices, equipment).map(({ lastSeenAt }) => ({
      equipment,
      timeMs: lastSeenAt ? Date.parse(lastSeenAt) : 0,
    })),
  );
  if (workout) uses.push({ equipment: workout.equipment, timeMs: Date.parse(workout.endedAt) });
  return uses.sort((first, second) => second.timeMs - first.timeMs)[0]?.equipment ?? 'bike';
}
