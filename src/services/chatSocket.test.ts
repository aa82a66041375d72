import { buildSignedImage } from '../../test/builders';
import { buildMessage } from '../../test/chatBuilders';
import { FakeWebSocketFactory } from '../../test/fakeWebSocket';
import { ChatSocket, HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './chatSocket';

function startSocket() {
  const sockets = new FakeWebSocketFactory();
  const apiClient = {
    getAccessToken: jest.fn().mockResolvedValue({ data: 'token-1' }),
    refreshAccessToken: jest.fn().mockResolvedValue({ data: 'token-2' }),
  };
  const callbacks = { onFrame: jest.fn(), onDisconnect: jest.fn() };
  const socket = new ChatSocket({
    apiUrl: 'https://api.covestly.test',
    apiClient,
    createWebSocket: sockets.createWebSocket,
    ...callbacks,
  });
  socket.start();
  return { socket, sockets, apiClient, ...callbacks };
}

/** Drops the current connection and returns the time until the next one opens. */
function measureReconnectDelay(sockets: FakeWebSocketFactory): number {
  const startTime = Date.now();
  sockets.latest.drop();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

afterEach(() => jest.restoreAllMocks());

describe('authentication', () => {
  it('keeps the token out of the URL and sends it in the first frame', async () => {
    const { sockets } = startSocket();
    await sockets.latest.accept();

    expect(sockets.latest.url).toBe('wss://api.covestly.test/ws');
    expect(sockets.latest.sentFrames).toEqual([{ type: 'auth', data: { accessToken: 'token-1' } }]);
  });

  it('refuses to send before socket.ready', () => {
    const { socket, sockets } = startSocket();

    expect(socket.send({ type: 'ping' })).toBe(false);
    expect(sockets.latest.sentFrames).toEqual([]);
  });

  it('sends a changed token once, at the next heartbeat', async () => {
    const { sockets, apiClient } = startSocket();
    await sockets.latest.accept();

    apiClient.getAccessToken.mockResolvedValue({ data: 'token-2' });
    await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS);

    expect(sockets.latest.getSentData('auth')).toEqual([
      { accessToken: 'token-1' },
      { accessToken: 'token-2' },
    ]);
  });

  it('refreshes the token after close code 4401', async () => {
    const { sockets } = startSocket();
    await sockets.latest.accept();

    sockets.latest.drop(4401);
    await jest.advanceTimersByTimeAsync(1000);
    await sockets.latest.accept();

    expect(sockets.latest.getSentData('auth')).toEqual([{ accessToken: 'token-2' }]);
  });
});

describe('reconnection', () => {
  it.each([
    [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
    [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  ])('backs off exponentially, with jitter %d', (jitter, expectedDelays) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    const { sockets } = startSocket();

    expect(expectedDelays.map(() => measureReconnectDelay(sockets))).toEqual(expectedDelays);
  });

  it('resets the backoff after socket.ready', async () => {
    const { sockets } = startSocket();
    for (let count = 0; count < 5; count++) measureReconnectDelay(sockets);
    await sockets.latest.accept();

    expect(measureReconnectDelay(sockets)).toBeLessThanOrEqual(1000);
  });

  it('abandons a connection that never becomes ready', async () => {
    const { sockets } = startSocket();
    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS + 1000);

    expect(sockets.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('opens no connection after stop', async () => {
    const { socket, sockets } = startSocket();
    sockets.latest.drop();

    socket.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sockets.connections).toHaveLength(1);
  });
});

describe('dead connections', () => {
  it('keeps a connection that answers its pings', async () => {
    const { sockets } = startSocket();
    await sockets.latest.accept();
    await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

    expect(sockets.connections).toHaveLength(1);
  });

  it('disconnects when a ping gets no answer', async () => {
    const { sockets, onDisconnect } = startSocket();
    await sockets.latest.accept();

    sockets.latest.answersPings = false;
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('disconnects before the next heartbeat when a message gets no answer', async () => {
    const { socket, sockets, onDisconnect } = startSocket();
    await sockets.latest.accept();

    socket.send({ type: 'message.send', data: { conversationId: 'c', clientId: '1', text: 'a' } });
    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });
});

describe('incoming frames', () => {
  it('makes signed URLs absolute', async () => {
    const { sockets, onFrame } = startSocket();
    await sockets.latest.accept();

    const image = buildSignedImage();
    sockets.latest.receive({ type: 'message.new', data: buildMessage(1, { image }) });

    expect(onFrame.mock.lastCall[0].data.image.url).toBe(`https://api.covestly.test${image.url}`);
  });

  it('ignores a frame that arrives after stop', async () => {
    const { socket, sockets, onFrame } = startSocket();
    socket.stop();

    sockets.latest.receive({ type: 'message.new', data: buildMessage(1) });

    expect(onFrame).not.toHaveBeenCalled();
  });
});
