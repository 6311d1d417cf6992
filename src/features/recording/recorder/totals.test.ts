import {
  PEDALLING,
  RecorderDriver,
  STANDING_STILL,
} from '../../../../test/recording/recorderDriver';

/** The counters advance by 8 m and 0.5 kcal per second, unlike the 10 m/s and 0.2 kcal/s estimates. */
const countFrom = (distanceM, energyKcal) => (index) => ({
  ...PEDALLING,
  distanceM: distanceM + index * 8,
  energyKcal: energyKcal + Math.floor(index / 2),
});

const BLANK = { ...STANDING_STILL, distanceM: 0, energyKcal: 0 };

describe('machine counters', () => {
  it('sums differences from a first value that is not zero', () => {
    expect(new RecorderDriver().send(101, countFrom(5000, 300)).getTotals()).toMatchObject({
      distanceM: 800,
      kcal: 50,
      kcalSource: 'machine',
    });
  });

  it('takes a new baseline after a reset', () => {
    const driver = new RecorderDriver().send(101, countFrom(5000, 300)).send(101, countFrom(0, 0));
    expect(driver.getTotals()).toMatchObject({ distanceM: 1600, kcal: 100 });
  });

  it('continues a counter that was blank for a while', () => {
    const driver = new RecorderDriver().send(101, countFrom(0, 0)).send(120, BLANK);
    expect(driver.send(11, countFrom(800, 50)).getTotals()).toMatchObject({
      distanceM: 880,
      kcal: 55,
    });
  });

  it('keeps counters that are blank in every tenth packet', () => {
    const driver = new RecorderDriver().send(101, (i) =>
      i % 10 === 5 ? BLANK : countFrom(0, 0)(i),
    );
    expect(driver.getTotals()).toMatchObject({ distanceM: 800, kcal: 50 });
  });

  it('skips an earlier total that follows the zeros of a machine that was not started', () => {
    const driver = new RecorderDriver().send(60, BLANK).send(101, countFrom(900, 40));
    expect(driver.getTotals()).toMatchObject({ distanceM: 800, kcal: 50 });
  });

  it('keeps the distance of a machine without speed whose counter falls twice in a minute', () => {
    const driver = new RecorderDriver().send(300, (i) => ({
      speedKph: 0,
      distanceM: (i % 50) * 2,
    }));
    expect(driver.getTotals().distanceM).toBeGreaterThan(570);
  });

  it('skips an implausible jump', () => {
    const driver = new RecorderDriver().send(101, countFrom(0, 0)).send(101, countFrom(846, 54));
    expect(driver.getTotals()).toMatchObject({ distanceM: 1600, kcal: 100 });
  });

  it('accepts a large step in proportion to the time since the last change', () => {
    const driver = new RecorderDriver().send(101, countFrom(0, 0)).wait(29);
    expect(driver.send(1, countFrom(1040, 65)).getTotals()).toMatchObject({
      distanceM: 1040,
      kcal: 65,
    });
  });

  it('excludes what the machine counts during a pause', () => {
    const driver = new RecorderDriver().send(101, countFrom(0, 0));
    driver.recorder.pause(driver.timeMs);
    driver.send(50, countFrom(808, 51));
    driver.recorder.resume(driver.timeMs);
    expect(driver.send(11, countFrom(1200, 75)).getTotals()).toMatchObject({
      distanceM: 880,
      kcal: 55,
    });
  });

  it('excludes what a silent machine counted during a pause', () => {
    const driver = new RecorderDriver().send(101, countFrom(0, 0));
    driver.recorder.pause(driver.timeMs);
    driver.wait(50).recorder.resume(driver.timeMs);
    expect(driver.send(11, countFrom(1200, 75)).getTotals().distanceM).toBe(880);
  });

  it('takes a new baseline after a reconnection', () => {
    const driver = new RecorderDriver().send(101, countFrom(0, 0));
    driver.recorder.setConnected(false, driver.timeMs);
    driver.wait(20).recorder.setConnected(true, driver.timeMs);
    expect(driver.send(11, countFrom(960, 60)).getTotals().distanceM).toBe(880);
  });

  it('estimates both totals when the counters fall twice in a minute', () => {
    const driver = new RecorderDriver().send(100, (index) => countFrom(0, 0)(index % 20));
    expect(driver.getTotals()).toMatchObject({ distanceM: 1000, kcalSource: 'power' });
  });

  it('integrates speed when the distance counter is below a fifth of it after 60 s', () => {
    const driver = new RecorderDriver().send(60, (index) => ({ ...PEDALLING, distanceM: index }));
    expect(driver.getTotals().distanceM).toBe(600);
  });

  it('estimates both totals when the counters stay at zero', () => {
    const driver = new RecorderDriver().send(100, { ...PEDALLING, distanceM: 0, energyKcal: 0 });
    expect(driver.getTotals()).toMatchObject({ distanceM: 1000, kcalSource: 'power' });
  });

  it('estimates the part of a workout in which the counter was stalled', () => {
    const driver = new RecorderDriver().send(101, countFrom(0, 0));
    driver.send(99, countFrom(800, 50)(0));
    expect(driver.getTotals().distanceM).toBe(1800);
    expect(driver.send(2, countFrom(808, 50)).getTotals().distanceM).toBe(1808);
  });

  it('does not count a stall twice when the counter catches up', () => {
    const driver = new RecorderDriver().send(101, countFrom(0, 0));
    driver.send(99, countFrom(800, 50)(0)).send(1, countFrom(1600, 100));
    expect(driver.getTotals()).toMatchObject({ distanceM: 1600, kcal: 100 });
  });
});

describe('kcal estimates', () => {
  it('uses power when the machine has no energy counter', () => {
    expect(new RecorderDriver().send(600, PEDALLING).getTotals(80)).toMatchObject({
      kcal: 119.5,
      kcalSource: 'power',
      avgPowerW: 200,
    });
  });

  it.each([{}, { powerW: 0 }])('uses the weight for a moving machine that sends %j', (power) => {
    const driver = new RecorderDriver().send(900, { cadenceRpm: 80, ...power });
    expect(driver.getTotals(80)).toMatchObject({ kcal: 136, kcalSource: 'met', avgPowerW: null });
  });

  it('includes the rest between dumbbell sets', () => {
    expect(new RecorderDriver({ equipment: 'dumbbell' }).wait(720).getTotals(80).kcal).toBe(56);
  });

  it('has no value without power and weight', () => {
    const driver = new RecorderDriver().send(60, { cadenceRpm: 80 });
    expect(driver.getTotals()).toMatchObject({ kcal: null, kcalSource: null });
  });
});
