import type { ReactElement } from 'react';

import { StatusDot } from '@/components/StatusDot';
import type { WatchStatus } from '@/services/watchGateway';
import type { ColorName } from '@/theme/colors';

import { WATCH_STATUS_LABELS } from './useWatchStatus';

const TONES: Partial<Record<WatchStatus, ColorName>> = {
  appNotInstalled: 'warning',
  connected: 'success',
};

export function WatchStatusDot({ status }: { status: WatchStatus }): ReactElement | null {
  const label = WATCH_STATUS_LABELS[status];
  return label ? <StatusDot tone={TONES[status] ?? 'textSecondary'} label={label} /> : null;
}
