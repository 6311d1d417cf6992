import TimerOff from 'lucide-react-native/icons/timer-off';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import type { ScaleReading } from '@/bluetooth/scale/scaleReading';
import type { WeighInProgress } from '@/bluetooth/scale/WeighIn';
import { DeviceDial } from '@/components/DeviceDial';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Column } from '@/components/Stack';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';
import { formatWeight } from '@/units/quantities';

const INSTRUCTIONS = {
  connecting: { title: 'Looking for your scale', message: 'Tap it with your foot to wake it.' },
  waiting: { title: 'Step on', message: 'Bare feet give the fullest reading.' },
  measuring: { title: 'Hold still', message: 'Your weight is settling.' },
  outOfRange: {
    title: 'That reading looks wrong',
    message: 'Step off, then stand on it with both feet.',
  },
};

const FAILURES = {
  timeout: {
    icon: TimerOff,
    title: 'No reading from your scale',
    message: 'Keep your phone close, and check the scale’s batteries.',
  },
  noUserSlot: {
    icon: Users,
    title: 'Your scale is full',
    message: 'All of its user profiles are taken. Delete one on the scale, then try again.',
  },
};

interface ScaleReaderProps {
  scaleId: string;
  /** A further way on, offered when no reading came. */
  timeoutAction: ReactNode;
  onReading: (reading: ScaleReading) => void;
}

/** Reads the scale while it is mounted, and shows the weight settling. */
export function ScaleReader({
  scaleId,
  timeoutAction,
  onReading,
}: ScaleReaderProps): ReactElement | null {
  const { snackbar } = useServices();
  const { devices } = useAccount();
  const profile = useProfile();
  const [progress, setProgress] = useState<WeighInProgress>({ status: 'connecting' });
  const [attemptCount, setAttemptCount] = useState(1);

  const handleProgress = useEffectEvent((nextProgress: WeighInProgress) => {
    setProgress(nextProgress);
    if (nextProgress.status === 'outOfRange') snackbar.show({ text: 'Step on again' });
    if (nextProgress.status === 'complete') onReading(nextProgress.reading);
  });
  const startWeighIn = useEffectEvent(() =>
    devices.startWeighIn(scaleId, profile, (next) => handleProgress(next)),
  );
  useEffect(() => startWeighIn(), [scaleId, attemptCount]);

  if (progress.status === 'complete') return null;
  if (progress.status === 'timeout' || progress.status === 'noUserSlot') {
    return (
      <StateView
        {...FAILURES[progress.status]}
        tone="warning"
        action={{ label: 'Try again', onPress: () => setAttemptCount(attemptCount + 1) }}
      >
        {timeoutAction}
      </StateView>
    );
  }

  const { title, message } = INSTRUCTIONS[progress.status];
  return (
    <Column gap="xxxl" align="center" justify="center" style={{ flexGrow: 1 }}>
      <DeviceDial
        icon={EQUIPMENT_ICONS.scale}
        reading={
          'weightKg' in progress ? formatWeight(progress.weightKg, profile.weightUnit) : null
        }
        tone={progress.status === 'outOfRange' ? 'warning' : 'accent'}
      />
      <Column gap="sm" aria-live="polite">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text tone="textSecondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
