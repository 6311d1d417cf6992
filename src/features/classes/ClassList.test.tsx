import { screen } from '@testing-library/react-native';

import { createClass } from '../../../test/catalogue';
import { createTestServices } from '../../../test/createTestServices';
import { pairDevice } from '../../../test/devices';
import { pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function openClasses(options: Parameters<typeof renderApp>[0] = {}) {
  const services = options.services ?? createTestServices();
  services.server.training.classes.push(
    createClass({ id: 'row', title: 'Long Row', equipment: 'rower', durationSec: 1_800, level: 3 }),
  );
  await renderApp({ url: '/train', ...options, services });
  await advanceTime(10);
}

async function applyFilter(name: string, option: string) {
  await pressControl(name);
  await pressControl(option, 'radio');
}

function listTitles() {
  return screen.queryAllByText(/^(Short|Long) \w+$/).map((element) => element.props.children);
}

test.each([
  ['Equipment', 'Dumbbells', ['Short Lift']],
  ['Length', '30 min or more', ['Long Row']],
  ['Level', 'Beginner', ['Short Ride', 'Short Lift']],
])('the filter %s: %s', async (name, option, expectedTitles) => {
  await openClasses();

  await applyFilter(name, option);

  expect(listTitles()).toEqual(expectedTitles);
});

test('filters that match nothing can be cleared', async () => {
  await openClasses();
  await applyFilter('Equipment', 'Bike');
  await applyFilter('Level', 'Advanced');

  await pressControl('Clear filters');

  expect(listTitles()).toHaveLength(3);
});

test('classes for paired equipment come first', async () => {
  await openClasses({ prepare: (account, services) => pairDevice(account, services, 'rower') });

  expect(listTitles()[0]).toBe('Long Row');
});

test('cached classes show with a banner when a fetch fails', async () => {
  await openClasses({
    async prepare(_, services) {
      await jest.advanceTimersByTimeAsync(120_000);
      services.network.setOnline(false);
    },
  });

  expect(screen.getByText('You’re offline. Showing saved classes.')).toBeOnTheScreen();
  expect(listTitles()).toHaveLength(3);
});

test('a failed first fetch can be retried', async () => {
  const services = createTestServices();
  services.server.getFault = (request) => (request === 'GET /classes' ? 'timeout' : undefined);
  await openClasses({ services });

  services.server.getFault = () => undefined;
  await pressControl('Try again');
  await advanceTime(10);

  expect(listTitles()).toHaveLength(3);
});
