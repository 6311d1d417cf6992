/** `countdown` marks each of the last seconds of a segment, `change` the start of the next. */
export type Cue = 'countdown' | 'change' | 'finish';

export interface CuePlayer {
  /** Plays a sound over any other audio, with a haptic. Never throws. */
  play(cue: Cue): void;
}
