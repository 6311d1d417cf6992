import type { ClassItem, EnrollmentUpload, Plan } from '@/api/types';

import { createClass, createDumbbellClass, createPlan } from '../catalogue';
import type { HttpRouter } from './HttpRouter';
import { UserData, type UserDirectory } from './UserDirectory';

interface TrainingData {
  classes: ClassItem[];
  plans: Plan[];
  /** Newest first. */
  enrollments: UserData<EnrollmentUpload[]>;
}

const STATE_ORDER = ['active', 'abandoned', 'completed'];

/** `doneDays` is always empty, because the app derives it from its workouts. */
export function addTrainingRoutes(router: HttpRouter, users: UserDirectory): TrainingData {
  const data: TrainingData = {
    classes: [createClass(), createDumbbellClass()],
    plans: [createPlan()],
    enrollments: new UserData<EnrollmentUpload[]>(users, () => []),
  };

  router.addRoute('get', '/classes', () => data.classes);
  router.addRoute('get', '/plans', () => data.plans);
  router.addRoute('get', '/enrollments', ({ token }) =>
    data.enrollments.getForToken(token).map((enrollment) => ({ ...enrollment, doneDays: [] })),
  );
  router.addRoute('post', '/enrollments', ({ token, body }) => {
    const enrollments = data.enrollments.getForToken(token);
    const stored = enrollments.find(({ id }) => id === body.id);
    if (!stored) {
      const active = enrollments.find(({ state }) => state === 'active');
      if (active && body.state === 'active') active.state = 'abandoned';
      enrollments.unshift(body);
    } else if (STATE_ORDER.indexOf(body.state) > STATE_ORDER.indexOf(stored.state)) {
      stored.state = body.state;
    }
    return { ...(stored ?? body), doneDays: [] };
  });
  return data;
}
