import type { BackgroundExecution } from '@/services/backgroundExecution';

export class FakeBackgroundExecution implements BackgroundExecution {
  isRunning = false;

  start(): void {
    this.isRunning = true;
  }

  stop(): void {
    this.isRunning = false;
  }
}
