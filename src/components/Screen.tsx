import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ScreenFrame, useScreenScroll, type ScreenFrameProps } from './ScreenFrame';
import { ScreenTitle } from './ScreenHeader';

/** A scrolling screen. Children are spaced evenly and may use `flexGrow` to fill its height. */
export function Screen({
  children,
  scrollRef,
  ...frameProps
}: ScreenFrameProps & { children?: ReactNode; scrollRef?: Ref<ScrollView> }): ReactElement {
  const { scrollProps, isTitleCollapsed } = useScreenScroll(frameProps);
  return (
    <ScreenFrame {...frameProps} isTitleCollapsed={isTitleCollapsed}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        alwaysBounceVertical={frameProps.onRefresh !== undefined}
        contentContainerStyle={[scrollProps.contentContainerStyle, { gap: spacing.md }]}
      >
        <ScreenTitle {...frameProps} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
