import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ScreenFrame, useScreenScroll, type ScreenFrameProps } from './ScreenFrame';
import { ScreenTitle } from './ScreenHeader';
import { Column } from './Stack';

type ListScreenProps<Item> = ScreenFrameProps & {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: ListRenderItem<Item>;
  /** Spaces the items as cards. Leave it off for `RowGroupItem` rows. */
  hasItemGap?: boolean;
  /** Content between the title and the items. */
  listHeader?: ReactNode;
  listFooter?: ReactElement | null;
  /** Loading, empty or error state, shown while `items` is empty. */
  emptyState?: ReactElement | null;
  onEndReached?: () => void;
};

/** A `Screen` whose content is a virtualised list. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  hasItemGap = false,
  listHeader,
  listFooter,
  emptyState,
  onEndReached,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const { scrollProps, isTitleCollapsed } = useScreenScroll(frameProps);
  return (
    <ScreenFrame {...frameProps} isTitleCollapsed={isTitleCollapsed}>
      <FlatList
        {...scrollProps}
        data={items}
        keyExtractor={getKey}
        renderItem={renderItem}
        onEndReached={onEndReached}
        ItemSeparatorComponent={hasItemGap ? ItemGap : undefined}
        ListHeaderComponent={
          <Column style={{ paddingBottom: spacing.md }}>
            <ScreenTitle {...frameProps} />
            {listHeader}
          </Column>
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={listFooter}
        ListFooterComponentStyle={{ paddingTop: spacing.md }}
      />
    </ScreenFrame>
  );
}

function ItemGap(): ReactElement {
  return <View style={{ height: spacing.md }} />;
}
