import { addAccountRoutes } from './accountRoutes';
import { addBodyRoutes } from './bodyRoutes';
import { addDeviceRoutes, addManualRoutes } from './deviceRoutes';
import { HttpRouter } from './HttpRouter';
import { LeaderboardDirectory } from './LeaderboardDirectory';
import { addTrainingRoutes } from './trainingRoutes';
import { UserDirectory } from './UserDirectory';
import { addWorkoutRoutes } from './workoutRoutes';

/** The server's routes in memory. Each field holds one domain's data for tests to seed and read. */
export class InMemoryApi extends HttpRouter {
  readonly users = new UserDirectory(this);
  readonly devices = addDeviceRoutes(this, this.users);
  readonly manuals = addManualRoutes(this);
  readonly accounts = addAccountRoutes(this, this.users);
  readonly training = addTrainingRoutes(this, this.users);
  readonly leaderboards = new LeaderboardDirectory(this, this.users);
  readonly bodyRecords = addBodyRoutes(this, this.users);
  readonly workouts = addWorkoutRoutes(this, this.users);
}
