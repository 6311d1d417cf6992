import { replayCapture } from '../../scripts/replay/replayCapture';

/** Indoor Bike Data: 36 km/h, 90 rpm, 200 W. */
const BIKE_PACKET = { characteristic: '2AD2', hex: '4400100eb400c800' };
const BIKE_VALUES = { speedKph: 36, cadenceRpm: 90, powerW: 200 };
const STRAP_PACKET = { characteristic: '2A37', hex: '00 8C' };

const createRide = (durationSec) =>
  Array.from({ length: durationSec + 1 }, (_, second) =>
    [BIKE_PACKET, STRAP_PACKET].map((packet) => ({ ...packet, offsetMs: second * 1000 })),
  ).flat();

it('decodes each packet of an array', () => {
  expect(replayCapture([{ id: 'a', ...BIKE_PACKET, expected: BIKE_VALUES }])).toEqual({
    output: [{ id: 'a', decoded: BIKE_VALUES }],
    mismatches: [],
  });
});

it('reports a compared key that should be absent', () => {
  const { mismatches } = replayCapture([
    { id: 'a', ...BIKE_PACKET, expected: BIKE_VALUES },
    { id: 'b', ...BIKE_PACKET, expected: { speedKph: 36, cadenceRpm: 90 } },
  ]);
  expect(mismatches).toEqual(['b: powerW is 200, expected absent']);
});

it('gives the totals of a ride with a strap', () => {
  expect(replayCapture({ packets: createRide(100) }).output).toEqual({
    durationSec: 100,
    distanceM: 1000,
    kcal: 19.9,
    kcalSource: 'power',
    avgPowerW: 200,
    avgHr: 140,
  });
});

it('reports only totals that differ by more than 3%', () => {
  const expected = { distanceM: 1025, avgPowerW: 210 };
  expect(replayCapture({ packets: createRide(100), expected }).mismatches).toEqual([
    'avgPowerW is 200, expected 210',
  ]);
});

it.each([
  [null, /must be an array of packets/],
  [[{ id: 'a', characteristic: '2AD2', hex: '44z' }], /hex must hold whole hexadecimal bytes/],
  [[{ id: 'a', ...BIKE_PACKET, characteristic: '0x2AD2' }], /characteristic must be a UUID/],
  [{ packets: [BIKE_PACKET] }, /offsetMs must be a number/],
])('rejects the malformed capture %j', (capture, expectedMessage) => {
  expect(() => replayCapture(capture)).toThrow(expectedMessage);
});
