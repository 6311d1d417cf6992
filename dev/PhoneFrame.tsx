import type { CSSProperties, ReactElement } from 'react';
import { Platform } from 'react-native';

const PAGE_STYLE: CSSProperties = {
  display: 'grid',
  flex: 1,
  placeItems: 'center',
  background: '#6B6F76',
};

const FRAME_STYLE: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  border: '10px solid #1B1B1F',
  borderRadius: 36,
};

/** True in a desktop browser window, where the app would otherwise be stretched. */
export function needsPhoneFrame(): boolean {
  if (Platform.OS !== 'web' || window.self !== window.top) return false;
  return Math.min(window.innerWidth, window.innerHeight) > 560;
}

/** Shows this same page in a phone-sized frame. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={PAGE_STYLE}>
      <iframe title="Homestretch" src={window.location.href} style={FRAME_STYLE} />
    </div>
  );
}
