import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { ClassItem } from '@/api/types';

import { createClass, createDumbbellClass } from '../../../../test/catalogue';
import { createTestServices } from '../../../../test/createTestServices';
import { pairDevice } from '../../../../test/devices';
import { FakeVideoPlayer } from '../../../../test/FakeVideoPlayer';
import { pressControl } from '../../../../test/interactions';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const PORTRAIT_WINDOW = Dimensions.get('window');

async function startClass(classItem: ClassItem = createClass()) {
  const services = createTestServices();
  services.server.training.classes = [classItem];
  await renderApp({
    url: `/classes/${classItem.id}`,
    services,
    prepare: (account) => classItem.equipment === 'bike' && pairDevice(account, services, 'bike'),
  });
  await advanceTime(10);
  await pressControl('Start');
  await advanceTime(0);
  return services;
}

async function startVideoClass() {
  const services = await startClass(createClass({ videoUrl: '/videos/ride.mp4' }));
  return { services, player: FakeVideoPlayer.latest! };
}

afterEach(() => act(() => Dimensions.set({ window: PORTRAIT_WINDOW })));

test('the current and next segment show with a countdown', async () => {
  await startClass();

  await advanceTime(18_000);

  expect(screen.getByText('Warm-up')).toBeOnTheScreen();
  expect(screen.getByLabelText('0:42 left in this segment')).toBeOnTheScreen();
  expect(screen.getByText('Next: Sprint · 1:00')).toBeOnTheScreen();
});

test('the cadence is compared with the target', async () => {
  await startClass(
    createClass({ segments: [{ ...createClass().segments[0], targetCadence: 140 }] }),
  );

  await advanceTime(3_000);

  expect(screen.getByText('Speed up · 140')).toBeOnTheScreen();
});

test('recording continues after the end of the class', async () => {
  await startClass(createClass({ durationSec: 5, segments: createClass().segments.slice(0, 1) }));

  await advanceTime(8_000);

  expect(screen.getByText('Class complete')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 0:08')).toBeOnTheScreen();
});

test('with the switch on, the buttons shift the offset', async () => {
  const services = await startClass();
  fireEvent(screen.getByLabelText('Class sets resistance'), 'valueChange', true);
  await advanceTime(1_000);

  await pressControl('Increase resistance');
  await pressControl('Increase resistance');

  expect(screen.getByText('Target 7 + 2')).toBeOnTheScreen();
  expect(services.bluetooth.equipment.bike.resistanceLevel).toBe(9);
});

test('a dumbbell class prefills the target reps of each exercise', async () => {
  await startClass(createDumbbellClass());
  expect(screen.getByLabelText('Reps: 8')).toBeOnTheScreen();

  await advanceTime(90_000);

  expect(screen.getByRole('heading', { name: 'Push press' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Reps: 12')).toBeOnTheScreen();
});

test('the screen rotates only during the class', async () => {
  const services = await startClass(createDumbbellClass());
  expect(services.orientation.isRotationAllowed).toBe(true);

  await pressControl('End');
  await pressControl(/^Discard/);

  expect(services.orientation.isRotationAllowed).toBe(false);
});

test('the video pauses and resumes with the workout', async () => {
  const { player } = await startVideoClass();
  act(() => player.setStatus('readyToPlay'));
  await advanceTime(1_000);

  await pressControl('Pause');
  expect(player.playing).toBe(false);
  await pressControl('Resume');

  expect(player.playing).toBe(true);
});

test('a video that buffered seeks to the workout time', async () => {
  const { player } = await startVideoClass();
  await advanceTime(9_000);

  act(() => player.setStatus('readyToPlay'));
  await advanceTime(3_000);

  expect(player.currentTime).toBe(10);
});

test('a video that fails is hidden until the network returns', async () => {
  const { services, player } = await startVideoClass();

  act(() => player.setStatus('error'));
  expect(screen.queryByLabelText('Class video')).toBeNull();
  await act(async () => services.network.setOnline(true));

  expect(screen.getByLabelText('Class video')).toBeOnTheScreen();
});

test('a video that is shorter than the class is hidden at its end', async () => {
  const { player } = await startVideoClass();
  player.duration = 5;

  await advanceTime(5_000);

  expect(screen.queryByLabelText('Class video')).toBeNull();
});

test('a rotation keeps the player and the controls', async () => {
  const { player } = await startVideoClass();

  act(() => Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } }));

  expect(FakeVideoPlayer.latest).toBe(player);
  expect(screen.getByLabelText('Class video')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
