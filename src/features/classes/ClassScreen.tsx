import { router, useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import type { ClassItem } from '@/api/types';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Metric } from '@/components/Metric';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { useStartWorkout } from '@/features/live/useStartWorkout';
import { useLatestPlan } from '@/features/plans/useLatestPlan';
import { formatClock } from '@/units/quantities';

import { CatalogueFallback } from './CatalogueStates';
import { describeClass, describeTargets } from './classLabels';
import { ClassOverview } from './ClassOverview';
import { createClassSetup } from './classSetup';
import { ClassVideoPreview } from './ClassVideoPreview';
import { getSegmentName, listTimedSegments } from './segments';
import { useClasses } from './useCatalogue';

export function ClassScreen(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const query = useClasses();
  const classItem = query.data?.find(({ id }) => id === classId);

  if (classItem) return <ClassDetails classItem={classItem} />;
  return (
    <Screen backButton="back">
      {query.data ? (
        <StateView
          icon={SearchX}
          title="This class is no longer available"
          action={{ label: 'Browse classes', onPress: () => router.dismissTo('/train') }}
        />
      ) : (
        <CatalogueFallback query={query} noun="classes" />
      )}
    </Screen>
  );
}

function ClassDetails({ classItem }: { classItem: ClassItem }): ReactElement {
  const { id, title, description, equipment, videoUrl } = classItem;
  const startWorkout = useStartWorkout();
  const openDay = useLatestPlan()?.days.find(
    ({ status, planDay }) => status === 'open' && planDay.classId === id,
  );
  return (
    <Screen
      backButton="back"
      title={title}
      subtitle={describeClass(classItem)}
      footer={
        <>
          {openDay && (
            <Text variant="caption" align="center">
              {`Counts as day ${openDay.dayNumber} of your plan`}
            </Text>
          )}
          <Button
            label="Start"
            icon={Play}
            isIconFilled
            onPress={() => startWorkout(openDay?.setup ?? createClassSetup(classItem))}
          />
        </>
      }
    >
      {videoUrl && <ClassVideoPreview videoUrl={videoUrl} />}
      <ClassOverview classItem={classItem} />
      {description !== '' && <Text>{description}</Text>}
      <SectionHeading title="Segments" />
      <RowGroup>
        {listTimedSegments(classItem).map((segment) => (
          <ListRow
            key={segment.startSec}
            title={getSegmentName(segment)}
            subtitle={describeTargets(segment, equipment) || undefined}
            trailing={<Metric size="small" value={formatClock(segment.durationSec)} />}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
