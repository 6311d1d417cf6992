import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SegmentedControl, type Option } from '@/components/SegmentedControl';
import { ClassList } from '@/features/classes/ClassList';
import { FreeModeView } from '@/features/freeMode/FreeModeView';
import { PlanList } from '@/features/plans/PlanList';

type Section = 'classes' | 'plans' | 'free';

const SECTIONS: Option<Section>[] = [
  { value: 'classes', label: 'Classes' },
  { value: 'plans', label: 'Plans' },
  { value: 'free', label: 'Free mode' },
];

/** The `section` search parameter selects the section, so that other screens can link to one. */
export function TrainScreen(): ReactElement {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find(({ value }) => value === params.section)?.value ?? 'classes';
  const header = (
    <SegmentedControl
      label="Ways to train"
      options={SECTIONS}
      value={section}
      onChange={(value) => router.setParams({ section: value })}
    />
  );

  if (section === 'classes') return <ClassList header={header} />;
  if (section === 'plans') return <PlanList header={header} />;
  return <FreeModeView header={header} />;
}
