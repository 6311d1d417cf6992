import type { Cancel } from './clock';

export interface SocketListener {
  onOpen(send: (text: string) => void): void;
  onMessage(text: string): void;
  /** Called once, also when the connection could not be opened. */
  onClose(): void;
}

export interface SocketConnector {
  /** Returns a function that closes the connection. `listener` is not called after that. */
  connect(url: string, listener: SocketListener): Cancel;
}

export const systemSocketConnector: SocketConnector = {
  connect(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen((text) => socket.send(text));
    socket.onmessage = (event) => listener.onMessage(String(event.data));
    socket.onclose = () => listener.onClose();
    return () => {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  },
};
