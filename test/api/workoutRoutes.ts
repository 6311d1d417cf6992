import type { Sample, WorkoutSession } from '@/api/types';

import { ChangeLog } from './ChangeLog';
import { HttpError, type HttpRouter } from './HttpRouter';
import { UserData, type UserDirectory } from './UserDirectory';

interface WorkoutData {
  log: ChangeLog<WorkoutSession>;
  samplesById: Map<string, Sample[]>;
}

export function addWorkoutRoutes(router: HttpRouter, users: UserDirectory): UserData<WorkoutData> {
  const data = new UserData<WorkoutData>(users, () => ({
    log: new ChangeLog(),
    samplesById: new Map(),
  }));

  router.addRoute('post', '/sessions', ({ token, body: { samples, ...workout } }) => {
    const { log, samplesById } = data.getForToken(token);
    log.add(workout);
    if (!samplesById.has(workout.id)) samplesById.set(workout.id, samples);
    return workout;
  });
  router.addRoute('get', '/sessions/changes', ({ token, query }) =>
    data.getForToken(token).log.listChanges(query?.afterRevision),
  );
  router.addRoute('get', '/sessions/{session_id}/samples', ({ token, path }) => {
    const samples = data.getForToken(token).samplesById.get(path.session_id);
    if (!samples) throw new HttpError(404, 'not_found');
    return samples;
  });
  router.addRoute('delete', '/sessions/{session_id}', ({ token, path }) =>
    data.getForToken(token).log.remove(path.session_id),
  );
  return data;
}
