import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test('a new member is invited to pair a device or train', async () => {
  await renderApp();

  expect(screen.getByText('Pair a device or start free training')).toBeOnTheScreen();
});
