import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { useAccount } from '@/features/account/AccountContext';
import { BodyView } from '@/features/body/BodyView';
import { HistoryList } from '@/features/history/HistoryList';

const SECTIONS: Option<'history' | 'body'>[] = [
  { value: 'history', label: 'History' },
  { value: 'body', label: 'Body' },
];

/** The `section` search parameter selects the section, so that other screens can link to one. */
export function ProgressScreen(): ReactElement {
  const account = useAccount();
  const section = useLocalSearchParams().section === 'body' ? 'body' : 'history';
  const header = (
    <SegmentedControl
      label="Progress"
      options={SECTIONS}
      value={section}
      onChange={(value) => router.setParams({ section: value })}
    />
  );

  if (section === 'history') return <HistoryList title="Progress" header={header} />;
  return (
    <Screen title="Progress" onRefresh={() => account.refresh()}>
      {header}
      <BodyView />
    </Screen>
  );
}
