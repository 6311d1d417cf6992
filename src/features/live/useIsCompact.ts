import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that Live needs at its regular sizes. */
const REGULAR_LAYOUT_HEIGHT = 740;

/** Whether Live must use smaller numbers to show every metric without scrolling. */
export function useIsCompact(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < REGULAR_LAYOUT_HEIGHT;
}
