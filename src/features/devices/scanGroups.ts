import { classifyAdvertisement, type AdvertisedKind } from '@/bluetooth/classifyDevice';
import type { Advertisement } from '@/services/bluetoothCentral';

/** In display order. */
const GROUP_TITLES: Record<AdvertisedKind, string> = {
  bike: 'Bikes',
  rower: 'Rowers',
  ski: 'Ski trainers',
  elliptical: 'Ellipticals',
  unknownMachine: 'Other machines',
  dumbbell: 'Dumbbells',
  hrm: 'Heart rate monitors',
  scale: 'Scales',
  unknown: 'Other devices',
  unsupported: 'Not supported',
};

interface ScanGroup {
  kind: AdvertisedKind;
  title: string;
  advertisements: Advertisement[];
}

/** Omits peripherals with neither a name nor a known service, which a member cannot recognise. */
export function groupAdvertisements(
  advertisements: Advertisement[],
  firstKind: AdvertisedKind | undefined,
): ScanGroup[] {
  return (Object.keys(GROUP_TITLES) as AdvertisedKind[])
    .sort((first, second) => Number(second === firstKind) - Number(first === firstKind))
    .map((kind) => ({
      kind,
      title: GROUP_TITLES[kind],
      advertisements: advertisements.filter(
        (item) => classifyAdvertisement(item) === kind && (kind !== 'unknown' || item.name),
      ),
    }))
    .filter((group) => group.advertisements.length > 0);
}
