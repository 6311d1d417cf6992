import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ScreenFrame, useScreenScroll, type ScreenFrameProps } from './ScreenFrame';
import { ScreenTitle } from './ScreenHeader';

/** A scrolling screen. Children are spaced evenly and may use `flexGrow` to fill its height. */
export function Screen({
  children,
  ...frameProps
}: ScreenFrameProps & { children?: ReactNode }): ReactElement {
  const { scrollProps, isTitleCollapsed } = useScreenScroll(frameProps);
  return (
    <ScreenFrame {...frameProps} isTitleCollapsed={isTitleCollapsed}>
      <ScrollView
        {...scrollProps}
        alwaysBounceVertical={frameProps.onRefresh !== undefined}
        contentContainerStyle={[scrollProps.contentContainerStyle, { gap: spacing.md }]}
      >
        <ScreenTitle {...frameProps} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
