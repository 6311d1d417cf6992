import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { HEALTH_DATA_TYPES, type HealthAccess, type HealthDataType } from '@/services/healthStore';
import { useServices } from '@/services/ServicesContext';

import { PERMISSION_PATHS } from './healthMessages';
import { useCategoryState, useHealthAction } from './useHealthSync';

const DATA_TYPE_NAMES: Record<HealthDataType, string> = {
  workout: 'Activity and time',
  distance: 'Distance',
  activeEnergy: 'Active calories',
  heartRate: 'Heart rate',
  power: 'Power',
  cadence: 'Cycling cadence',
  weight: 'Weight',
  bodyFat: 'Body fat',
};

/** Lists the types of the categories that are on, so that a partial grant is visible. */
export function SharedDataList({ access }: { access: HealthAccess }): ReactElement {
  const { healthStore } = useServices();
  const { runAction } = useHealthAction();
  const types = [
    ...(useCategoryState('workouts') === 'on' ? HEALTH_DATA_TYPES.workouts : []),
    ...(useCategoryState('weighIns') === 'on' ? HEALTH_DATA_TYPES.weighIns : []),
  ].filter((type) => type in access.permissions);

  return (
    <>
      <SectionHeading title="What is shared" />
      <RowGroup>
        {types.length === 0 && (
          <ListRow title="Nothing is shared" subtitle="Turn on Workouts or Weigh-ins to start." />
        )}
        {types.map((type) => (
          <ListRow
            key={type}
            title={DATA_TYPE_NAMES[type]}
            value={access.permissions[type] ? 'Shared' : 'Not allowed'}
            trailing={
              access.permissions[type] ? (
                <Icon icon={Check} tone="success" />
              ) : (
                <Icon icon={Minus} tone="warning" />
              )
            }
          />
        ))}
        {types.length > 0 && (
          <ListRow
            title="Change permissions"
            subtitle={PERMISSION_PATHS[healthStore.name]}
            accessibilityLabel="Change permissions"
            onPress={() => runAction(() => healthStore.openSettings())}
          />
        )}
      </RowGroup>
      <Text variant="caption">
        The phone app never reads from {healthStore.name}. Turning sync off keeps what was already
        added.
      </Text>
    </>
  );
}
