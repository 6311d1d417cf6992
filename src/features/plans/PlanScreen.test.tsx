import { screen } from '@testing-library/react-native';

import { createPlan } from '../../../test/catalogue';
import { createTestServices } from '../../../test/createTestServices';
import { pressControl } from '../../../test/interactions';
import { renderJoinedPlan } from '../../../test/plans';
import { advanceTime, renderApp } from '../../../test/renderApp';

const PLAN_URL = '/plans/first-steps';

test('the catalogue shows the weeks, days and mix of a plan', async () => {
  await renderApp({ url: '/train?section=plans' });
  await advanceTime(10);

  expect(screen.getByText('2 weeks · 2 days a week · Cardio and strength')).toBeOnTheScreen();
});

test('a plan can be joined offline', async () => {
  const { services } = await renderApp({ url: PLAN_URL });
  await advanceTime(10);
  services.network.setOnline(false);

  await pressControl('Join');

  expect(screen.getByText('0 of 4 done')).toBeOnTheScreen();
});

test('joining a second plan asks first', async () => {
  const services = createTestServices();
  services.server.training.plans.push(createPlan({ id: 'second', title: 'Next Steps' }));
  const { account } = await renderJoinedPlan({ services, dayNumber: 1, url: '/plans/second' });

  await pressControl('Join');
  expect(screen.getByText(/You’ll leave First Steps/)).toBeOnTheScreen();
  await pressControl('Switch plan');

  expect(account.enrollments.store.getState().progress?.enrollment.planId).toBe('second');
});

test('joining before the enrollments are restored asks first', async () => {
  const services = createTestServices();
  services.server.training.plans.push(createPlan({ id: 'second', title: 'Next Steps' }));
  services.server.getFault = (request) =>
    request.startsWith('GET /enrollments') ? 'timeout' : undefined;
  const { account } = await renderJoinedPlan({ services, dayNumber: 1, url: '/plans/second' });

  await pressControl('Join');
  expect(account.enrollments.store.getState().progress).toBeNull();
  await pressControl('Join anyway');

  expect(account.enrollments.store.getState().progress?.enrollment.planId).toBe('second');
});

test('the calendar names the status of each day', async () => {
  await renderJoinedPlan({ dayNumber: 4, doneDays: [2], url: PLAN_URL });

  expect(screen.getByLabelText('Day 1, Short Lift: Missed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day 2, Short Ride: Done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day 4, Free ride: To do')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day 8, Short Lift: Upcoming')).toBeOnTheScreen();
});

test('an open day that is started from the calendar offline is done at once', async () => {
  const { services } = await renderJoinedPlan({ dayNumber: 2, url: PLAN_URL });
  services.network.setOnline(false);

  await pressControl(/^Day 1,/);
  await pressControl('Start');
  await advanceTime(61_000);
  await pressControl('End');
  await pressControl('End and save');
  await pressControl('Close');

  expect(screen.getByLabelText('Day 1, Short Lift: Done')).toBeOnTheScreen();
});

test.each([/^Day 1,/, /^Day 8,/])('the day %s, which is not open, cannot start', async (name) => {
  await renderJoinedPlan({ dayNumber: 4, url: PLAN_URL });

  await pressControl(name);

  expect(screen.getByRole('button', { name: 'View class' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('a plan that was left can be joined again', async () => {
  await renderJoinedPlan({ dayNumber: 2, url: PLAN_URL });

  await pressControl('Leave');
  await pressControl('Leave plan');

  expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test('a completed plan shows what was achieved', async () => {
  await renderJoinedPlan({ dayNumber: 8, doneDays: [1, 2, 8], url: PLAN_URL });

  expect(screen.getByText('You did 3 of 4 workouts in First Steps.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 1 h')).toBeOnTheScreen();
});

test('a joined plan stays available after it is unpublished', async () => {
  const services = createTestServices();
  services.server.training.plans = [];

  await renderJoinedPlan({ services, dayNumber: 1, url: PLAN_URL });

  expect(screen.getByRole('button', { name: 'Start today’s workout' })).toBeOnTheScreen();
});
