import { addDays, getTrainingDate } from '@/features/plans/trainingDate';

import { createEnrollment } from './catalogue';
import { createTestServices, type TestServices } from './createTestServices';
import { createWorkout } from './factories';
import { advanceTime, renderApp } from './renderApp';

interface JoinedPlanOptions {
  /** The plan day that is today. */
  dayNumber: number;
  doneDays?: number[];
  url?: string;
  services?: TestServices;
}

/** Launches the app for a member who follows the plan of `createPlan`. */
export async function renderJoinedPlan({
  dayNumber,
  doneDays = [],
  url,
  services = createTestServices(),
}: JoinedPlanOptions): ReturnType<typeof renderApp> {
  const enrollment = createEnrollment({
    startDate: addDays(getTrainingDate(Date.now()), 1 - dayNumber),
  });
  const app = await renderApp({
    url,
    services,
    async prepare({ userId, workouts }) {
      services.server.training.enrollments.getForUser(userId).push(enrollment);
      for (const planDayNumber of doneDays) {
        await workouts.save(createWorkout({ enrollmentId: enrollment.id, planDayNumber }), []);
      }
    },
  });
  await advanceTime(10);
  return app;
}
