import { screen } from '@testing-library/react-native';

import { pairDevice } from '../../../test/devices';
import { renderApp } from '../../../test/renderApp';

test('only an accessory that is not paired is suggested', async () => {
  await renderApp({
    url: '/devices',
    prepare: (account, services) => pairDevice(account, services, 'scale'),
  });

  expect(screen.getByText('Add a heart rate monitor')).toBeOnTheScreen();
  expect(screen.queryByText('Add a scale')).toBeNull();
});
