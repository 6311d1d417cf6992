import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import BookX from 'lucide-react-native/icons/book-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '@/api/errorMessages';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/account/AccountContext';

import { createManualQuery } from './manualQuery';
import { parseManual } from './parseManual';

const SKELETON_HEIGHTS = [140, 220, 160];

function ManualBody({ text }: { text: string }): ReactElement[] {
  return parseManual(text).map(({ heading, paragraphs }, sectionIndex) => (
    <Card key={sectionIndex}>
      {heading && (
        <Text role="heading" variant="subheading">
          {heading}
        </Text>
      )}
      {paragraphs.map((paragraph, paragraphIndex) => (
        <Text key={paragraphIndex} selectable tone="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  ));
}

export function ManualScreen(): ReactElement {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const { api, devices } = useAccount();
  const device = useStore(devices.store).devices.find(({ id }) => id === deviceId);
  const model = device?.model ?? null;
  const { data: manual, error, isPending, refetch } = useQuery(createManualQuery(api, model));

  return (
    <Screen
      backButton="back"
      eyebrow="Manual"
      title={manual?.title ?? model ?? device?.name}
      onRefresh={refetch}
    >
      {isPending && <Skeleton heights={SKELETON_HEIGHTS} />}
      {manual && error && (
        <Banner variant="offline" message="You’re offline. Showing the saved manual." />
      )}
      {manual && <ManualBody text={manual.bodyMarkdown} />}
      {manual === null && (
        <StateView
          icon={BookX}
          title="No manual for this model"
          message="You may find one on the maker’s website."
        />
      )}
      {manual === undefined && error && (
        <StateView
          icon={CloudOff}
          tone="warning"
          title="We couldn’t load the manual"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
    </Screen>
  );
}
