import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Cue, CuePlayer } from '@/services/cuePlayer';

const SOUNDS: Record<Cue, number> = {
  countdown: require('../../assets/sounds/countdown.wav'),
  change: require('../../assets/sounds/change.wav'),
  finish: require('../../assets/sounds/finish.wav'),
};

const HAPTICS: Record<Cue, () => Promise<void>> = {
  countdown: () => impactAsync(ImpactFeedbackStyle.Light),
  change: () => impactAsync(ImpactFeedbackStyle.Heavy),
  finish: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createCuePlayer(): CuePlayer {
  const players: Partial<Record<Cue, AudioPlayer>> = {};

  async function playSound(cue: Cue): Promise<void> {
    // Set for each cue, because the video player reconfigures the shared iOS audio session.
    await setAudioModeAsync({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
    // Without `keepAudioSessionActive`, the end of a cue would interrupt the class video on iOS.
    const player = (players[cue] ??= createAudioPlayer(SOUNDS[cue], {
      keepAudioSessionActive: true,
    }));
    await player.seekTo(0);
    player.play();
  }

  return {
    play(cue) {
      Promise.all([playSound(cue), HAPTICS[cue]()]).catch((error: unknown) =>
        console.warn(`Playing cue "${cue}" failed:`, error),
      );
    },
  };
}
