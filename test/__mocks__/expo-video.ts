import { useState } from 'react';

import { FakeVideoPlayer } from '../FakeVideoPlayer';

export { View as VideoView } from 'react-native';

export function useVideoPlayer(source: string | null): FakeVideoPlayer {
  return useState(() => new FakeVideoPlayer(source))[0];
}
