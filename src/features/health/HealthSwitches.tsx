import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { IconBadge } from '@/components/IconBadge';
import { RowGroup } from '@/components/RowGroup';
import { Column } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/account/AccountContext';
import { isCategoryGranted, type HealthAccess, type HealthCategory } from '@/services/healthStore';
import { useServices } from '@/services/ServicesContext';

import { explainSharing, PERMISSION_PATHS } from './healthMessages';
import { useCategoryState, useHealthAction } from './useHealthSync';

const CATEGORIES = {
  workouts: {
    title: 'Workouts',
    subtitle: 'Added when you finish',
    icon: HeartPulse,
    tone: 'heartRate',
  },
  weighIns: {
    title: 'Weigh-ins',
    subtitle: 'Weight and body fat',
    icon: EQUIPMENT_ICONS.scale,
    tone: 'scale',
  },
} as const;

export function HealthSwitches({ access }: { access: HealthAccess }): ReactElement {
  return (
    <>
      <RowGroup>
        <CategorySwitch category="workouts" access={access} />
        <CategorySwitch category="weighIns" access={access} />
      </RowGroup>
      <DeniedNotice />
    </>
  );
}

interface CategorySwitchProps {
  category: HealthCategory;
  access: HealthAccess;
}

function CategorySwitch({ category, access }: CategorySwitchProps): ReactElement {
  const { name } = useServices().healthStore;
  const { health } = useAccount();
  const state = useCategoryState(category);
  const { isRunning, runAction } = useHealthAction();
  const [isExplaining, setIsExplaining] = useState(false);
  const { title, subtitle, icon, tone } = CATEGORIES[category];

  function changeSync(isOn: boolean): void {
    if (!isOn) runAction(() => health[category].turnOff());
    else if (isCategoryGranted(access, category)) runAction(() => health[category].turnOn());
    else setIsExplaining(true);
  }

  /** The sheet stays open meanwhile: iOS cannot present its dialog over a closing modal. */
  function requestPermissions(): void {
    runAction(() => health.connect(category).finally(() => setIsExplaining(false)));
  }

  return (
    <>
      <SwitchRow
        title={title}
        subtitle={subtitle}
        leading={<IconBadge icon={icon} tone={tone} />}
        value={state === 'on'}
        onChange={changeSync}
      />
      <ConfirmSheet
        visible={isExplaining}
        icon={icon}
        iconTone={tone}
        title={`Add your ${title.toLowerCase()} to ${name}?`}
        message={`${explainSharing(category, name)} You choose what to allow next.`}
        confirmLabel="Continue"
        cancelLabel="Not now"
        isLoading={isRunning}
        onConfirm={requestPermissions}
        onCancel={() => setIsExplaining(false)}
      />
    </>
  );
}

/** Neither OS shows its dialog indefinitely, so the store's settings are the one certain way. */
function DeniedNotice(): ReactElement | null {
  const { healthStore } = useServices();
  const { health } = useAccount();
  const { runAction } = useHealthAction();
  const states = { workouts: useCategoryState('workouts'), weighIns: useCategoryState('weighIns') };
  const deniedCategories = (['workouts', 'weighIns'] as const).filter(
    (category) => states[category] === 'denied',
  );
  if (deniedCategories.length === 0) return null;
  const titles = deniedCategories.map((category) => CATEGORIES[category].title.toLowerCase());

  async function turnOffDeniedCategories(): Promise<void> {
    for (const category of deniedCategories) await health[category].turnOff();
  }

  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="bodyStrong">
          Allow access to add {titles.join(' and ')}
        </Text>
        <Text variant="caption">{PERMISSION_PATHS[healthStore.name]}</Text>
      </Column>
      <Column gap="xs">
        <Button
          label={`Open ${healthStore.name}`}
          size="small"
          onPress={() => runAction(() => healthStore.openSettings())}
        />
        <Button
          label="Keep it off"
          variant="text"
          size="small"
          onPress={() => runAction(turnOffDeniedCategories)}
        />
      </Column>
    </Card>
  );
}
