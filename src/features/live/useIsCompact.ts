import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that Live needs at its regular sizes. */
const REGULAR_LAYOUT_HEIGHT = 740;

/** Whether the window is too short for the regular sizes of Live and Free mode. */
export function useIsCompact(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < REGULAR_LAYOUT_HEIGHT;
}
