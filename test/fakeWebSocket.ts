import type { WebSocketConnection } from '../src/services/chatSocket';
import type { ClientFrame, ServerFrame } from '../src/services/generated/schema';

type Handler<Name extends keyof WebSocketConnection> = WebSocketConnection[Name];

/** One connection, which does nothing until the test plays the server's part. */
export class FakeWebSocket implements WebSocketConnection {
  readonly sentFrames: ClientFrame[] = [];
  isClosed = false;
  /** Set to false to simulate a connection that has silently died. */
  answersPings = true;

  onopen: Handler<'onopen'> = null;
  onmessage: Handler<'onmessage'> = null;
  onclose: Handler<'onclose'> = null;

  constructor(readonly url: string) {}

  send(data: unknown) {
    const frame = JSON.parse(String(data)) as ClientFrame;
    this.sentFrames.push(frame);
    if (frame.type === 'ping' && this.answersPings) {
      setTimeout(() => this.receive({ type: 'pong' }));
    }
  }

  close() {
    this.isClosed = true;
  }

  /** Returns the `data` of the frames of one type that the client sent. */
  getSentData<Type extends ClientFrame['type']>(type: Type) {
    type Data = Extract<ClientFrame, { type: Type; data: unknown }>['data'];
    return this.sentFrames.flatMap((frame) =>
      frame.type === type && 'data' in frame ? [frame.data as Data] : [],
    );
  }

  /** Opens the connection, waits for the client's `auth` frame and answers `socket.ready`. */
  async accept() {
    this.emit(this.onopen, {});
    await jest.advanceTimersByTimeAsync(0);
    this.receive({ type: 'socket.ready', data: { userId: 'user-alex' } });
    await jest.advanceTimersByTimeAsync(0);
  }

  receive(frame: ServerFrame) {
    this.emit(this.onmessage, { data: JSON.stringify(frame) });
  }

  /** Ends the connection from the server's side. The default code is that of a network failure. */
  drop(code = 1006) {
    this.isClosed = true;
    this.emit(this.onclose, { code });
  }

  private emit(handler: ((event: never) => unknown) | null, event: object) {
    handler?.(event as never);
  }
}

/** Records the connections that a client opens. */
export class FakeWebSocketFactory {
  readonly connections: FakeWebSocket[] = [];

  get latest(): FakeWebSocket {
    const connection = this.connections.at(-1);
    if (!connection) throw new Error('the client has opened no WebSocket');
    return connection;
  }

  readonly createWebSocket = (url: string): WebSocketConnection => {
    this.connections.push(new FakeWebSocket(url));
    return this.latest;
  };
}
