import { systemClock } from '@/services/clock';

import { DeviceScanner, SCAN_DURATION_MS } from './DeviceScanner';
import { SimulatedCentral } from '../../dev/simulators/SimulatedCentral';

let central;
let scanner;

beforeEach(() => {
  central = new SimulatedCentral(systemClock);
  scanner = new DeviceScanner(central, systemClock);
});

test('a repeated advertisement does not notify subscribers', () => {
  scanner.startScan({ isUnfiltered: false });
  jest.advanceTimersByTime(1_000);
  const listener = jest.fn();
  scanner.store.subscribe(listener);
  jest.advanceTimersByTime(5_000);
  expect(listener).not.toHaveBeenCalled();
});

test('a name from the scan response completes the advertisement', () => {
  const { advertisement } = central.equipment.bike;
  central.equipment.bike.advertisement = { ...advertisement, name: null };
  scanner.startScan({ isUnfiltered: true });
  jest.advanceTimersByTime(1_000);
  central.equipment.bike.advertisement = { ...advertisement, serviceUuids: [], serviceData: {} };
  jest.advanceTimersByTime(1_000);
  expect(scanner.store.getState().advertisements[0]).toEqual(advertisement);
});

test('the scan ends by itself and keeps its results', () => {
  scanner.startScan({ isUnfiltered: false });
  jest.advanceTimersByTime(SCAN_DURATION_MS);
  expect(scanner.store.getState().state).toBe('finished');
  expect(scanner.store.getState().advertisements).toHaveLength(8);
  expect(jest.getTimerCount()).toBe(0);
});

test('a sixth start waits until the first is over 30 s old', () => {
  for (let index = 0; index < 6; index += 1) scanner.startScan({ isUnfiltered: false });
  jest.advanceTimersByTime(30_000);
  expect(central.scanStartCount).toBe(5);
  jest.advanceTimersByTime(1_000);
  expect(central.scanStartCount).toBe(6);
});
