import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { pressControl } from '../../../test/interactions';
import { openFreeMode, startFreeWorkout } from '../../../test/recording/liveScreen';
import { advanceTime, renderApp } from '../../../test/renderApp';

const getPathname = () => screen.getPathname();

test('a ride shows its metrics, with the heart rate of the paired strap', async () => {
  await startFreeWorkout('bike', {
    prepare: (account, services) => pairDevice(account, services, 'hrm'),
  });
  await advanceTime(10_000);

  for (const label of [
    'Time: 0:10',
    /^Power: \d+ W/,
    /^Cadence: \d+ rpm/,
    /^Heart rate: \d+ bpm/,
    /^Distance: 0\.\d[1-9] km/,
    /^Speed: \d+\.\d km\/h/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a rower shows pace and stroke rate', async () => {
  await startFreeWorkout('rower');
  await advanceTime(10_000);

  expect(screen.getByLabelText(/^Pace \/500 m: \d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Stroke rate: \d+ spm/)).toBeOnTheScreen();
});

test('the clock stands still between Pause and Resume', async () => {
  await startFreeWorkout('bike');
  await advanceTime(5000);
  await pressControl('Pause');
  await advanceTime(5000);
  expect(screen.getByLabelText('Paused: 0:05')).toBeOnTheScreen();

  await pressControl('Resume');
  await advanceTime(2000);
  expect(screen.getByLabelText('Time: 0:07')).toBeOnTheScreen();
});

test('the resistance buttons change the level of the machine', async () => {
  const { services } = await startFreeWorkout('bike');
  const { bike } = services.bluetooth.equipment;
  const expectedLevel = bike.resistanceLevel + 2;
  await advanceTime(2000);

  await pressControl('Increase resistance');
  await pressControl('Increase resistance');

  expect(bike.resistanceLevel).toBe(expectedLevel);
});

test('a silent machine is shown as such, without its last numbers', async () => {
  const { services } = await startFreeWorkout('bike');
  await advanceTime(3000);
  services.bluetooth.equipment.bike.isSilent = true;
  await advanceTime(7000);

  expect(screen.getByText('No data')).toBeOnTheScreen();
  expect(screen.getByLabelText('Power: – W')).toBeOnTheScreen();
});

test('reaching the target gives one cue and keeps recording', async () => {
  const { services } = await openFreeMode('bike');
  await pressControl('Time', 'radio');
  for (let index = 0; index < 3; index += 1) await pressControl('Decrease target');
  await pressControl('Start workout');
  await advanceTime(299_000);
  expect(screen.getByText('0:01 to go')).toBeOnTheScreen();

  await advanceTime(3000);

  expect(screen.getByText('Target reached')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 5:02')).toBeOnTheScreen();
  expect(services.cuePlayer.playedCues).toEqual(['finish']);
});

test('ending leads to the Summary', async () => {
  await startFreeWorkout('bike');
  await advanceTime(60_000);

  await pressControl('End');
  await pressControl('End and save');

  expect(getPathname()).toMatch(/^\/workouts\//);
});

test('declining to discard a short workout returns to it, paused', async () => {
  await startFreeWorkout('bike');
  await advanceTime(45_000);

  await pressControl('End');
  await pressControl('Back to workout');

  expect(screen.getByLabelText('Paused: 0:45')).toBeOnTheScreen();
});

test('discarding returns to Train', async () => {
  await startFreeWorkout('bike');

  await pressControl('End');
  await pressControl('Discard');

  expect(getPathname()).toBe('/train');
});

test('Back asks about ending instead of leaving', async () => {
  await startFreeWorkout('bike');
  await advanceTime(60_000);

  act(() => router.back());
  await advanceTime(0);

  expect(getPathname()).toBe('/live');
  expect(screen.getByText('End this workout?')).toBeOnTheScreen();
});

test('a reconnection closes the offer to end and resumes', async () => {
  const { services } = await startFreeWorkout('bike');
  const { bike } = services.bluetooth.equipment;
  await advanceTime(60_000);
  act(() => bike.dropLink());
  await advanceTime(31_000);
  expect(screen.getByText('We lost your bike')).toBeOnTheScreen();

  bike.restoreLink();
  await advanceTime(5000);

  expect(screen.queryByText('We lost your bike')).toBeNull();
  expect(screen.getByLabelText(/^Time: 1:0\d/)).toBeOnTheScreen();
});

test('a resume from the watch withdraws the question about ending', async () => {
  const { account } = await startFreeWorkout('bike');
  await pressControl('End');

  act(() => account.recording.resume());
  await pressControl('Pause');

  expect(screen.queryByText('Discard this workout?')).toBeNull();
});

test('a failed checkpoint is shown', async () => {
  const { services } = await startFreeWorkout('bike');
  services.storage.isFailingWrites = true;
  await advanceTime(7000);

  expect(screen.getByText(/We can’t save to this phone/)).toBeOnTheScreen();
});

test('a failed save keeps the workout until a retry succeeds', async () => {
  const { services } = await startFreeWorkout('bike');
  await advanceTime(60_000);
  services.storage.isFailingWrites = true;
  await pressControl('End');
  await pressControl('End and save');
  expect(screen.getByText('We couldn’t save yet')).toBeOnTheScreen();

  services.storage.isFailingWrites = false;
  await pressControl('Try again');

  expect(getPathname()).toMatch(/^\/workouts\//);
});

test('the launch after a kill offers to resume', async () => {
  const { services } = await startFreeWorkout('bike');
  await advanceTime(62_000);
  const storage = services.storage.clone();
  screen.unmount();

  await renderApp({
    services: createTestServices({ server: services.server, storage }),
    signIn: false,
  });
  await pressControl('Resume workout');
  await advanceTime(3000);

  expect(screen.getByLabelText('Time: 1:03')).toBeOnTheScreen();
});

test('a 401 signs out only after the workout is saved', async () => {
  const { services } = await startFreeWorkout('bike');
  services.server.users.revokeTokens();
  services.network.setOnline(false);
  services.network.setOnline(true);
  await advanceTime(60_000);
  expect(screen.getByLabelText('Time: 1:00')).toBeOnTheScreen();

  await pressControl('End');
  await pressControl('End and save');

  expect(getPathname()).toBe('/sign-in');
});
