import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/interactions';
import { renderJoinedPlan } from '../../../test/plans';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function openClass(classId: string) {
  await renderApp({ url: `/classes/${classId}` });
  await advanceTime(10);
}

test('a class shows its segments and targets', async () => {
  await openClass('short-ride');

  expect(screen.getByLabelText('Cadence: 60–110 rpm')).toBeOnTheScreen();
  expect(screen.getByText('110 rpm · 60% resistance')).toBeOnTheScreen();
});

test('a machine class asks for a connection first', async () => {
  await openClass('short-ride');

  await pressControl('Start');

  expect(screen.getByText('Connect your bike')).toBeOnTheScreen();
});

test('the class of an open plan day counts for that day', async () => {
  const { account } = await renderJoinedPlan({ dayNumber: 2, url: '/classes/short-lift' });

  await pressControl('Start');

  expect(account.recording.store.getState().workout?.setup).toMatchObject({ planDayNumber: 1 });
});

test('a link to an unpublished class says that it is gone', async () => {
  await openClass('unknown');

  expect(screen.getByText('This class is no longer available')).toBeOnTheScreen();
});
