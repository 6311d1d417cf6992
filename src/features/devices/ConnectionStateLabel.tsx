import type { ReactElement } from 'react';

import type { ConnectionState } from '@/bluetooth/connectionLease';
import { StatusDot } from '@/components/StatusDot';

const APPEARANCES = {
  connected: { tone: 'success', label: 'Connected' },
  connecting: { tone: 'warning', label: 'Connecting' },
  disconnected: { tone: 'textSecondary', label: 'Not connected' },
  unavailable: { tone: 'textSecondary', label: 'Not connected' },
} as const;

export function ConnectionStateLabel({
  state,
  detail,
}: {
  state: ConnectionState;
  detail?: string;
}): ReactElement {
  return <StatusDot {...APPEARANCES[state]} detail={detail} />;
}
