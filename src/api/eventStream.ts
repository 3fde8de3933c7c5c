import type { ApiConnection, Socket } from '@/services/apiConnection';

/** Sent whenever delivery starts or resumes. Earlier events may have been missed. */
export const READY_TOPIC = 'ready';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

interface EventListeners {
  onTopic: (topic: string) => void;
  onUnauthorized: () => void;
}

/** The jitter keeps the clients of a restarted server from all reconnecting at once. */
function getReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps the server's event socket open while `token` is valid. Returns a function that closes it. */
export function openEventStream(
  connection: ApiConnection,
  token: string,
  { onTopic, onUnauthorized }: EventListeners,
): () => void {
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function openSocket(): void {
    socket = connection.openSocket('/events', {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage(text) {
        const { topic } = JSON.parse(text) as { topic: string };
        failureCount = 0;
        if (!isClosed) onTopic(topic);
      },
      onClose(code) {
        if (isClosed) return;
        if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
        else reconnectTimer = setTimeout(openSocket, getReconnectDelay(failureCount++));
      },
    });
  }

  openSocket();
  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
