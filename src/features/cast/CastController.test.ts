import { createClassSetup } from '@/features/classes/classSetup';
import { createFreeSetup } from '@/features/freeMode/freeWorkout';

import { createClass, createDumbbellClass } from '../../../test/catalogue';
import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { createProfile } from '../../../test/factories';
import { FAKE_CAST_DEVICES } from '../../../test/FakeCastGateway';
import { openTestAccount } from '../../../test/openTestAccount';

const [TV] = FAKE_CAST_DEVICES;
const VIDEO_CLASS_SETUP = createClassSetup(createClass({ videoUrl: '/videos/ride.mp4' }));

const advanceSeconds = (durationSec: number) => jest.advanceTimersByTimeAsync(durationSec * 1000);

async function startCasting({
  setup = createFreeSetup('bike'),
  castState = {},
  profile = {},
} = {}) {
  const services = createTestServices();
  const gateway = services.cast;
  gateway.store.setState(castState);
  const account = await openTestAccount(services, { profile: createProfile(profile) });
  if (setup.equipment !== 'dumbbell') await pairDevice(account, services, setup.equipment);
  account.recording.start(setup);
  account.cast.connect(TV);
  await advanceSeconds(1);
  return {
    ...account,
    services,
    gateway,
    getMessage: () => gateway.store.getState().latestMessage,
    getStatus: () => account.cast.store.getState().connection?.status,
    getElapsedSec: () => account.recording.store.getState().workout?.totals.durationSec,
  };
}

describe('the messages', () => {
  test('arrive once a second with the phone locked', async () => {
    const { gateway, getMessage, services } = await startCasting();
    jest.spyOn(services.appState, 'isForeground').mockReturnValue(false);
    const sendMessage = jest.spyOn(gateway, 'sendMessage');

    await advanceSeconds(10);

    expect(sendMessage).toHaveBeenCalledTimes(10);
    expect(getMessage()).toMatchObject({ type: 'workout', elapsedText: '0:11', pauseText: null });
  });

  test('use the units of the profile', async () => {
    const { getMessage } = await startCasting({ profile: { distanceUnit: 'mi' } });

    const units = getMessage().secondaryMetrics.map(({ unit }) => unit);

    expect(units).toEqual(expect.arrayContaining(['mi', 'mph']));
  });

  test('lead with the pace on a rower', async () => {
    const { getMessage } = await startCasting({ setup: createFreeSetup('rower') });

    const labels = getMessage().primaryMetrics.map(({ label }) => label);

    expect(labels).toEqual(['Pace /500 m', 'Stroke rate']);
  });

  test('hold the segment, its countdown and the address of the video', async () => {
    const { getMessage } = await startCasting({ setup: VIDEO_CLASS_SETUP });

    await advanceSeconds(77);

    expect(getMessage()).toMatchObject({
      videoUrl: 'https://api.homestretch.test/videos/ride.mp4',
      elapsedSec: 78,
      guidance: { title: 'Sprint', subtitle: '110 rpm · 60% resistance', countdown: '0:42' },
      segments: [{ durationSec: 60 }, { intensity: 1 }, { intensity: 0.1 }],
    });
  });

  test('hold the progress to a target', async () => {
    const setup = createFreeSetup('bike', { kind: 'time', value: 60 });
    const { getMessage } = await startCasting({ setup });

    await advanceSeconds(14);

    expect(getMessage()).toMatchObject({ targetProgress: 0.25, guidance: { title: '0:45 to go' } });
  });

  test('hold the exercise, the latest set and the rest for dumbbells', async () => {
    const { getMessage, recording } = await startCasting({
      setup: createClassSetup(createDumbbellClass()),
    });
    await advanceSeconds(30);

    recording.logSet({ exercise: 'Front squat', reps: 8, loadKg: 16 });
    await advanceSeconds(5);

    expect(getMessage()).toMatchObject({
      guidance: { title: 'Front squat', subtitle: '8 reps' },
      primaryMetrics: [
        { label: 'Last set', value: '8', unit: '× 16 kg' },
        { label: 'Rest', value: '0:05' },
      ],
    });
  });

  test('hold the number of the next set in a free dumbbell workout', async () => {
    const { getMessage, recording } = await startCasting({ setup: createFreeSetup('dumbbell') });

    recording.logSet({ exercise: 'Goblet squat', reps: 8, loadKg: 16 });

    expect(getMessage().guidance).toMatchObject({ title: 'Goblet squat', subtitle: 'Set 2' });
  });

  test('explain an automatic pause', async () => {
    const { getMessage, services } = await startCasting();

    services.bluetooth.equipment.bike.dropLink();
    await advanceSeconds(2);

    expect(getMessage().pauseText).toMatch(/^Looking for your bike/);
  });
});

describe('after the workout', () => {
  test('the TV shows the totals for two minutes', async () => {
    const { gateway, getMessage, recording } = await startCasting();
    await advanceSeconds(64);

    await recording.end();
    await advanceSeconds(119);
    expect(getMessage().totals[0]).toMatchObject({ label: 'Time', value: '1:05' });

    await advanceSeconds(1);
    expect(gateway.store.getState().connectedDevice).toBeNull();
  });

  test('the next workout stays on the TV', async () => {
    const { getMessage, recording } = await startCasting();
    await recording.discard();
    expect(getMessage()).toEqual({ type: 'idle' });

    recording.start(createFreeSetup('dumbbell'));
    await advanceSeconds(130);

    expect(getMessage()).toMatchObject({ equipment: 'dumbbell', elapsedSec: 130 });
  });

  test('signing out closes the receiver', async () => {
    const { dispose, gateway } = await startCasting();

    dispose();

    expect(gateway.store.getState().connectedDevice).toBeNull();
  });
});

describe('the connection', () => {
  test.each(['startFailed', 'noResponse'])('fails on %s', async (sessionOutcome) => {
    const { getStatus } = await startCasting({ castState: { sessionOutcome } });

    await advanceSeconds(30);

    expect(getStatus()).toBe('failed');
  });

  test('fails when the TV has left the network', async () => {
    const { getStatus } = await startCasting({ castState: { devices: [] } });

    expect(getStatus()).toBe('failed');
  });

  test('resumes after a short interruption', async () => {
    const { gateway, getMessage, getStatus } = await startCasting();
    gateway.emitEvent({ type: 'suspended' });
    await advanceSeconds(10);
    expect(getStatus()).toBe('reconnecting');

    gateway.emitEvent({ type: 'connected', device: TV });
    await advanceSeconds(30);

    expect(getMessage().elapsedSec).toBe(41);
  });

  test('is lost after an interruption of 30 s', async () => {
    const { gateway, getStatus } = await startCasting();

    gateway.emitEvent({ type: 'suspended' });
    await advanceSeconds(30);

    expect(getStatus()).toBe('lost');
  });

  test('ends without a warning when it is stopped on the TV', async () => {
    const { gateway, getStatus } = await startCasting();

    gateway.emitEvent({ type: 'ended', hasError: false });

    expect(getStatus()).toBeUndefined();
  });
});

test.each([
  ['rejects', () => Promise.reject(new Error('channel is closed'))],
  ['never settles', () => new Promise(() => undefined)],
  [
    'throws',
    () => {
      throw new Error('native module is missing');
    },
  ],
])('the workout is saved whole when sendMessage %s', async (_, sendMessage) => {
  const { gateway, recording } = await startCasting();
  jest.spyOn(gateway, 'sendMessage').mockImplementation(sendMessage);

  await advanceSeconds(69);
  await recording.end();

  expect(recording.store.getState().savedWorkout).toMatchObject({ durationSec: 70 });
});

describe('on the default receiver', () => {
  const startVideo = () =>
    startCasting({ setup: VIDEO_CLASS_SETUP, castState: { hasCustomReceiver: false } });

  test('the video starts at the workout’s time, and no message is sent', async () => {
    const { gateway, getMessage } = await startVideo();

    expect(gateway.store.getState().video).toMatchObject({
      url: 'https://api.homestretch.test/videos/ride.mp4',
      positionSec: 1,
      isPlaying: true,
    });
    expect(getMessage()).toBeNull();
  });

  test('the video pauses with the workout', async () => {
    const { gateway, recording } = await startVideo();
    await advanceSeconds(4);

    recording.pause();
    await advanceSeconds(3);

    expect(await gateway.getPlayback()).toEqual({ positionSec: 5, isPlaying: false });
  });

  test('a video that drifted is moved, at most every 15 s', async () => {
    const { gateway, getElapsedSec } = await startVideo();
    await gateway.setPlayback({ positionSec: 100, isPlaying: true });

    await advanceSeconds(10);
    expect((await gateway.getPlayback()).positionSec).toBe(110);

    await advanceSeconds(6);
    expect((await gateway.getPlayback()).positionSec).toBe(getElapsedSec());
  });

  test('a video that failed to load is loaded again', async () => {
    const { cast, gateway } = await startVideo();
    cast.disconnect();
    jest.spyOn(gateway, 'loadVideo').mockRejectedValueOnce(new Error('LOAD_FAILED'));
    cast.connect(TV);

    await advanceSeconds(17);

    expect(gateway.store.getState().video).toMatchObject({ isPlaying: true });
  });

  test('casting ends with the workout', async () => {
    const { gateway, recording } = await startVideo();

    await recording.discard();

    expect(gateway.store.getState().connectedDevice).toBeNull();
  });
});
