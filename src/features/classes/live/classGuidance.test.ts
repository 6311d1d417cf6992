import { createClass, createDumbbellClass } from '../../../../test/catalogue';
import { createTestServices } from '../../../../test/createTestServices';
import { pairDevice } from '../../../../test/devices';
import { openTestAccount } from '../../../../test/openTestAccount';
import { createClassSetup } from '../classSetup';

/** No screen is mounted, as when the phone is locked. The bike has levels 1 to 32. */
async function startClass({ classItem = createClass(), isAutoEnabled = false } = {}) {
  const services = createTestServices();
  const account = await openTestAccount(services);
  await pairDevice(account, services, 'bike');
  if (isAutoEnabled) account.autoResistance.setEnabled(true);
  account.recording.start(createClassSetup(classItem));
  await jest.advanceTimersByTimeAsync(0);
  const { bike } = services.bluetooth.equipment;
  return { services, account, bike, cues: services.cuePlayer.playedCues };
}

function advanceSeconds(durationSec: number) {
  return jest.advanceTimersByTimeAsync(durationSec * 1_000);
}

describe('cues', () => {
  test('three seconds count down to a change', async () => {
    const { cues } = await startClass();

    await advanceSeconds(56);
    expect(cues).toEqual([]);
    await advanceSeconds(4);

    expect(cues).toEqual(['countdown', 'countdown', 'countdown', 'change']);
  });

  test('a pause repeats no cue', async () => {
    const { account, cues } = await startClass();
    await advanceSeconds(57);

    account.recording.pause();
    await advanceSeconds(10);

    expect(cues).toEqual(['countdown']);
  });

  test('the end of the class is the last cue', async () => {
    const { cues } = await startClass();

    await advanceSeconds(200);

    expect(cues.slice(-2)).toEqual(['countdown', 'finish']);
  });
});

describe('exercises', () => {
  test.each([
    ['the warm-up', 0, 'Front squat'],
    ['the rest after it', 75, 'Front squat'],
    ['the next exercise', 90, 'Push press'],
  ])('the selection during %s', async (_, elapsedSec, expectedExercise) => {
    const { account } = await startClass({ classItem: createDumbbellClass() });

    await advanceSeconds(elapsedSec);

    expect(account.recording.store.getState().workout?.exercise).toBe(expectedExercise);
  });

  test('a substituted exercise stays selected until the next one starts', async () => {
    const { account } = await startClass({ classItem: createDumbbellClass() });

    account.recording.selectExercise('Lunge');
    await advanceSeconds(89);

    expect(account.recording.store.getState().workout?.exercise).toBe('Lunge');
  });
});

describe('automatic resistance', () => {
  test('is off by default', async () => {
    const { bike } = await startClass();
    const initialLevel = bike.resistanceLevel;

    await advanceSeconds(61);

    expect(bike.resistanceLevel).toBe(initialLevel);
  });

  test('follows each segment as a percentage of the range', async () => {
    const { bike } = await startClass({ isAutoEnabled: true });

    await advanceSeconds(59);
    expect(bike.resistanceLevel).toBe(7);
    await advanceSeconds(2);

    expect(bike.resistanceLevel).toBe(20);
  });

  test('carries the offset into the next segment, within the range', async () => {
    const { account, bike } = await startClass({ isAutoEnabled: true });

    account.autoResistance.adjustToLevel(2);
    await advanceSeconds(61);
    expect(bike.resistanceLevel).toBe(15);
    await advanceSeconds(60);

    expect(bike.resistanceLevel).toBe(1);
  });

  test('keeps a change on the console until the next segment', async () => {
    const { bike } = await startClass({ isAutoEnabled: true });
    await advanceSeconds(5);

    bike.resistanceLevel = 12;
    await advanceSeconds(30);

    expect(bike.resistanceLevel).toBe(12);
  });

  test('sends the level again after a reconnection', async () => {
    const { bike } = await startClass({ isAutoEnabled: true });
    await advanceSeconds(5);

    bike.dropLink();
    bike.resistanceLevel = 1;
    await advanceSeconds(5);
    bike.restoreLink();
    await advanceSeconds(10);

    expect(bike.resistanceLevel).toBe(7);
  });

  test('repeats a refused command', async () => {
    const { account, bike } = await startClass();
    jest.spyOn(account.recording, 'setResistance').mockResolvedValueOnce(false);

    account.autoResistance.setEnabled(true);
    await advanceSeconds(1);
    expect(account.autoResistance.store.getState().hasFailed).toBe(true);
    await advanceSeconds(5);

    expect(bike.resistanceLevel).toBe(7);
  });

  test('stays on after a relaunch', async () => {
    const { services, account } = await startClass({ isAutoEnabled: true });
    account.dispose();

    const relaunchedAccount = await openTestAccount(services);

    expect(relaunchedAccount.autoResistance.store.getState().isEnabled).toBe(true);
  });
});
