import type { SocketListeners } from '@/services/apiConnection';

import { openEventStream } from './eventStream';

const ABNORMAL_CLOSE_CODE = 1006;

function createStream() {
  const sockets: SocketListeners[] = [];
  const connection = {
    baseUrl: 'https://api.plusvalo.test',
    openSocket(_path: string, listeners: SocketListeners) {
      sockets.push(listeners);
      return { send: jest.fn(), close: jest.fn() };
    },
  };
  const closeStream = openEventStream(connection, 'token', {
    onTopic: jest.fn(),
    onUnauthorized: jest.fn(),
  });

  function measureReconnectDelay() {
    const startTime = Date.now();
    sockets.at(-1)?.onClose(ABNORMAL_CLOSE_CODE);
    jest.runAllTimers();
    return Date.now() - startTime;
  }

  return { sockets, closeStream, measureReconnectDelay };
}

beforeEach(() => {
  jest.useFakeTimers();
  // The jitter factor is then 0.75.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => jest.restoreAllMocks());

describe('openEventStream', () => {
  it('doubles the reconnection delay up to a limit', () => {
    const delays = Array.from({ length: 8 }, createStream().measureReconnectDelay);

    expect(delays).toEqual([750, 1500, 3000, 6000, 12_000, 24_000, 45_000, 45_000]);
  });

  it('resets the delay once a message arrives', () => {
    const { sockets, measureReconnectDelay } = createStream();
    measureReconnectDelay();

    sockets[1].onMessage('{"topic":"ready"}');

    expect(measureReconnectDelay()).toBe(750);
  });

  it('does not reconnect with a refused token', () => {
    const { sockets } = createStream();

    sockets[0].onClose(4401);
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
  });

  it('cancels a pending reconnection when closed', () => {
    const { sockets, closeStream } = createStream();
    sockets[0].onClose(ABNORMAL_CLOSE_CODE);

    closeStream();
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
  });
});
