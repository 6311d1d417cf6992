import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { useProfile } from '@/features/account/AccountContext';

import { formatPlanDate, formatWorkoutLength, STATUS_NAMES } from './planLabels';
import type { PlanViewDay } from './planView';
import { useTrainingDate } from './useLatestPlan';

interface PlanDayListProps {
  title: string;
  days: PlanViewDay[];
  onSelectDay: (day: PlanViewDay) => void;
}

export function PlanDayList({ title, days, onSelectDay }: PlanDayListProps): ReactElement | null {
  const { distanceUnit } = useProfile();
  const today = useTrainingDate();
  if (days.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {days.map((day) => {
          const { dayNumber, date, setup, status } = day;
          const details = [formatPlanDate(date, today), formatWorkoutLength(setup, distanceUnit)];
          if (date < today || status === 'done') details.push(STATUS_NAMES[status]);
          return (
            <ListRow
              key={dayNumber}
              leading={<IconBadge icon={EQUIPMENT_ICONS[setup.equipment]} tone={setup.equipment} />}
              title={setup.title}
              subtitle={details.join(' · ')}
              trailing={status === 'done' ? <Icon icon={CircleCheck} tone="success" /> : undefined}
              onPress={() => onSelectDay(day)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
