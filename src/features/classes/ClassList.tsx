import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListScreen } from '@/components/ListScreen';
import { StateView } from '@/components/StateView';
import { useAccount } from '@/features/account/AccountContext';

import { CatalogueFallback, OfflineBanner } from './CatalogueStates';
import { ClassCard } from './ClassCard';
import { ClassFilterBar } from './ClassFilterBar';
import { filterClasses, sortByEquipment, type FilterSelection } from './classFilters';
import { useClasses } from './useCatalogue';

export function ClassList({ header }: { header: ReactElement }): ReactElement {
  const query = useClasses();
  const [selection, setSelection] = useState<FilterSelection>({});
  const devices = useStore(useAccount().devices.store, (state) => state.devices);
  const classes = sortByEquipment(
    query.data ?? [],
    devices.map(({ kind }) => kind),
  );

  function renderEmptyState(): ReactElement {
    if (!query.data) return <CatalogueFallback query={query} noun="classes" />;
    return classes.length > 0 ? (
      <StateView
        icon={SearchX}
        title="No classes match"
        message="Try another length or level."
        action={{ label: 'Clear filters', onPress: () => setSelection({}) }}
      />
    ) : (
      <StateView icon={SearchX} title="No classes yet" message="You can train in Free mode." />
    );
  }

  return (
    <ListScreen
      title="Train"
      items={filterClasses(classes, selection)}
      getKey={({ id }) => id}
      renderItem={({ item }) => <ClassCard classItem={item} />}
      hasItemGap
      onRefresh={query.refetch}
      emptyState={renderEmptyState()}
      listHeader={
        <>
          {header}
          <OfflineBanner query={query} noun="classes" />
          {classes.length > 0 && <ClassFilterBar selection={selection} onChange={setSelection} />}
        </>
      }
    />
  );
}
