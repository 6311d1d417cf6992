import FitParser from 'fit-file-parser';

import { encodeFitFile } from './encodeFitFile';
import { createSamples, createWorkout } from '../../../test/factories';

const PAUSED_RIDE = createWorkout({
  startedAt: '2027-01-13T07:00:00.000Z',
  endedAt: '2027-01-13T07:25:00.000Z',
  durationSec: 1_200,
  pauseIntervals: [{ startedAt: '2027-01-13T07:10:00.000Z', endedAt: '2027-01-13T07:15:00.000Z' }],
});

/** Reads the file back with an independent parser, which also verifies its checksum. */
function parseFitFile(workout, samples) {
  const { buffer } = encodeFitFile(workout, samples).slice();
  return new FitParser({ force: false, mode: 'list' }).parseAsync(buffer);
}

test('the session has the workout’s totals', async () => {
  const { sessions } = await parseFitFile(PAUSED_RIDE, createSamples(1_200));

  expect(sessions).toMatchObject([
    {
      start_time: new Date(PAUSED_RIDE.startedAt),
      total_timer_time: 1_200,
      total_elapsed_time: 1_500,
      total_distance: 9_860,
      total_calories: 212,
      avg_power: 177,
      avg_heart_rate: 148,
    },
  ]);
});

test('each sample becomes a record with its values', async () => {
  const samples = [{ t: 0, speed: 8.25, cadence: 90.5, power: 248, hr: 156 }, { t: 1 }];

  const { records } = await parseFitFile(PAUSED_RIDE, samples);

  expect(records).toMatchObject([{ speed: 8.25, cadence: 91, power: 248, heart_rate: 156 }, {}]);
});

test('a record after a pause has its wall-clock time', async () => {
  const { records } = await parseFitFile(PAUSED_RIDE, createSamples(1_200));

  expect(records[600].timestamp).toEqual(new Date('2027-01-13T07:15:00Z'));
});

test('the last record’s distance is the workout’s distance', async () => {
  const { records } = await parseFitFile(PAUSED_RIDE, createSamples(1_200));

  expect(records.at(-1).distance).toBeCloseTo(9_860, 1);
});

test.each([
  ['bike', 'indoor_cycling'],
  ['rower', 'indoor_rowing'],
  ['ski', 'indoor_skiing'],
  ['elliptical', 'elliptical'],
  ['dumbbell', 'strength_training'],
])('a %s workout is %s', async (equipment, subSport) => {
  const { sessions } = await parseFitFile(createWorkout({ equipment }), []);

  expect(sessions[0].sub_sport).toBe(subSport);
});
