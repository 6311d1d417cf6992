import { CAST_NAMESPACE, type CastMessage } from '@/services/castMessage';
import type { Clock } from '@/services/clock';

import { FakeCastGateway } from '../../test/FakeCastGateway';

/** A TV that is a second browser window with the real receiver. Closing it loses the TV. */
export class WindowCastGateway extends FakeCastGateway {
  private receiverWindow: Window | null = null;

  constructor(
    clock: Clock,
    private readonly apiBaseUrl: string,
  ) {
    super(clock);
  }

  override startSession(deviceId: string): Promise<void> {
    if (this.hasCustomReceiver && this.store.getState().sessionOutcome === 'connected') {
      // A browser opens a window only during the click. A phone has no `open`.
      this.receiverWindow = globalThis.open?.(
        `${this.apiBaseUrl}/dev/cast`,
        'homestretch-tv',
        'width=1280,height=720',
      );
    }
    return super.startSession(deviceId);
  }

  override endSession(): Promise<void> {
    this.receiverWindow?.close();
    this.receiverWindow = null;
    return super.endSession();
  }

  override async sendMessage(message: CastMessage): Promise<void> {
    if (this.receiverWindow?.closed) this.emitEvent({ type: 'ended', hasError: true });
    await super.sendMessage(message);
    const packet = { namespace: CAST_NAMESPACE, json: JSON.stringify(message) };
    this.receiverWindow?.postMessage(packet, this.apiBaseUrl);
  }
}
