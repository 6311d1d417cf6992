import type { ReactElement } from 'react';

import { HistoryList } from '@/features/history/HistoryList';

export function ProgressScreen(): ReactElement {
  return <HistoryList title="Progress" />;
}
