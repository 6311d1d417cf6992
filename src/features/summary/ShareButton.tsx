import { lightFormat } from 'date-fns/lightFormat';
import FileDown from 'lucide-react-native/icons/file-down';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import type { WorkoutSession } from '@/api/types';
import { Banner } from '@/components/Banner';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { encodeFitFile } from '@/features/dataExport/encodeFitFile';
import { useServices } from '@/services/ServicesContext';

import { buildShareText } from './workoutTotals';

export function ShareButton({ workout }: { workout: WorkoutSession }): ReactElement {
  const { share } = useServices();
  const { workouts } = useAccount();
  const profile = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function shareFitFile(): Promise<void> {
    await share.shareFile({
      name: `homestretch-${lightFormat(workout.startedAt, 'yyyy-MM-dd-HHmm')}.fit`,
      mimeType: 'application/vnd.ant.fit',
      bytes: encodeFitFile(workout, await workouts.getSamples(workout.id)),
    });
  }

  function closeSheet(): void {
    setIsOpen(false);
    setErrorMessage(null);
  }

  /** The sheet stays open meanwhile: iOS cannot present the share sheet from a closing modal. */
  function trackSharing(sharing: Promise<void>): void {
    setIsSharing(true);
    void sharing
      .then(closeSheet, (error: unknown) => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsSharing(false));
  }

  return (
    <>
      <IconButton icon={Share} label="Share" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Share this workout" onClose={closeSheet}>
        <ListRow
          leading={<IconBadge icon={MessageSquareText} />}
          title="Send your totals"
          subtitle="A short message for a friend"
          disabled={isSharing}
          onPress={() => trackSharing(share.shareText(buildShareText(workout, profile)))}
        />
        <ListRow
          leading={<IconBadge icon={FileDown} />}
          title="File for Strava or Garmin"
          subtitle="Every second, as a FIT file"
          disabled={isSharing}
          onPress={() => trackSharing(shareFitFile())}
        />
        {errorMessage && <Banner variant="error" message={errorMessage} />}
      </Sheet>
    </>
  );
}
