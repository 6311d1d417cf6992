import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { FreeModeView } from '@/features/freeMode/FreeModeView';

export function TrainScreen(): ReactElement {
  return (
    <Screen title="Train">
      <FreeModeView />
    </Screen>
  );
}
