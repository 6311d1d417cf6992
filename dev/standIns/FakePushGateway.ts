import type { Cancel } from '@/services/clock';
import type { PushGateway, PushMessage } from '@/services/pushGateway';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export class FakePushGateway implements PushGateway {
  private readonly handlers = new Set<(message: PushMessage) => void>();

  async register(): Promise<string> {
    return FAKE_PUSH_TOKEN;
  }

  onMessage(handler: (message: PushMessage) => void): Cancel {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Acts as the member opening a notification. */
  fireMessage(message: PushMessage): void {
    this.handlers.forEach((handler) => handler(message));
  }
}
