import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';

import { createCuePlayer } from './cuePlayer';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('a cue mixes with other audio and has a haptic', async () => {
  createCuePlayer().play('change');
  await jest.advanceTimersByTimeAsync(0);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
  );
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a repeated cue rewinds its player', async () => {
  const cuePlayer = createCuePlayer();

  cuePlayer.play('countdown');
  cuePlayer.play('countdown');
  await jest.advanceTimersByTimeAsync(0);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(mockPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
});
