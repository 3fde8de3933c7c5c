import type { AxiosAdapter } from 'axios';

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export interface ApiConnection {
  baseUrl: string;
  /** Replaces HTTP as the transport. When absent, axios uses XMLHttpRequest. */
  adapter?: AxiosAdapter;
  openSocket: (path: string, listeners: SocketListeners) => Socket;
}

export function createApiConnection(apiUrl: string): ApiConnection {
  const baseUrl = apiUrl.replace(/\/$/, '');
  return {
    baseUrl,
    openSocket(path, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.addEventListener('open', onOpen);
      socket.addEventListener('message', (event) => onMessage(String(event.data)));
      socket.addEventListener('close', (event) => onClose(event.code));
      return socket;
    },
  };
}
