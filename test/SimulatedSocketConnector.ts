import type { Cancel } from '@/services/clock';
import type { SocketConnector, SocketListener } from '@/services/sockets';

import type { SimulatedNetwork } from './SimulatedNetwork';

/** Refuses and drops sockets while `network` is switched off. */
export class SimulatedSocketConnector implements SocketConnector {
  constructor(
    private readonly network: SimulatedNetwork,
    private readonly upstream: SocketConnector,
  ) {}

  connect(url: string, listener: SocketListener): Cancel {
    if (!this.network.store.getState().isOnline) {
      const timerId = setTimeout(() => listener.onClose());
      return () => clearTimeout(timerId);
    }
    const disconnect = (): void => {
      unsubscribe();
      closeUpstream();
    };
    const onClose = (): void => {
      disconnect();
      listener.onClose();
    };
    const unsubscribe = this.network.store.subscribe(({ isOnline }) => isOnline || onClose());
    const closeUpstream = this.upstream.connect(url, { ...listener, onClose });
    return disconnect;
  }
}
