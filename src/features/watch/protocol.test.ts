import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';

import { parseRequest } from './protocol';
import { createTestServices } from '../../../test/createTestServices';
import { openTestAccount } from '../../../test/openTestAccount';

const FIXTURE_DIRECTORY = 'test/watch/fixtures';

it.each(readdirSync(FIXTURE_DIRECTORY))('replies as %s documents', async (fileName) => {
  const steps = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8'));
  const services = createTestServices();
  let workoutCount = 0;
  services.generateId = () => `workout-${(workoutCount += 1)}`;
  await openTestAccount(services);

  for (const { note, waitSec = 0, request, reply } of steps) {
    await jest.advanceTimersByTimeAsync(waitSec * 1000);
    const json = typeof request === 'string' ? request : JSON.stringify(request);
    expect({ note, reply: services.watch.sendJson(json) }).toMatchObject({ note, reply });
  }
});

it('reports arbitrary text or JSON as an error', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (json) => {
      expect(['malformedRequest', 'unsupportedVersion']).toContain(parseRequest(json));
    }),
    { seed: 1 },
  );
});
