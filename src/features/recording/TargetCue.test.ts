import { TargetCue } from './TargetCue';
import { FakeCuePlayer } from '../../../test/FakeCuePlayer';
import { FREE_RIDE } from '../../../test/recording/recorderDriver';
import { RecordingHarness } from '../../../test/recording/RecordingHarness';

const SETUP = { ...FREE_RIDE, target: { kind: 'distance', value: 100 } };

async function listenForCues({ recording }) {
  const cuePlayer = new FakeCuePlayer();
  await new TargetCue(recording, cuePlayer).load();
  return cuePlayer.playedCues;
}

it('plays one cue at the target, without a mounted screen', async () => {
  const harness = new RecordingHarness();
  const cues = await listenForCues(harness);
  harness.recording.start(SETUP);
  await harness.send(9);
  expect(cues).toEqual([]);
  await harness.send(10);
  expect(cues).toEqual(['finish']);
});

it('plays no cue for a restored workout that is past its target', async () => {
  const harness = new RecordingHarness();
  harness.recording.start(SETUP);
  await harness.send(20);
  const next = new RecordingHarness(harness.storage.clone());
  const cues = await listenForCues(next);
  await next.recording.load();
  next.recording.resume();
  await next.send(5);
  expect(cues).toEqual([]);
});
