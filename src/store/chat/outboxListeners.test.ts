import AsyncStorage from '@react-native-async-storage/async-storage';

import { getShownTexts, receiveFrame, reconnectSocket, startChatApp } from '../../../test/chatApp';
import { buildMessage, CONVERSATION_ID } from '../../../test/chatBuilders';
import { createDeferredResponse, createProblem } from '../../../test/responses';
import { restartTestApp, type TestApp } from '../../../test/testApp';
import { appBackgrounded, appForegrounded } from '../appEvents';
import { signOut } from '../sessionThunks';
import { SEND_TIMEOUT_MS } from './outboxListeners';
import {
  messageQueued,
  messageRetried,
  selectOutboxEntries,
  type MessageContent,
} from './outboxSlice';

const DAY_MS = 24 * 60 * 60 * 1000;
const PHOTO = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };

function queueMessage({ store }: TestApp, text: string, content?: Partial<MessageContent>) {
  return store.dispatch(messageQueued(CONVERSATION_ID, { text, ...content })).payload;
}

function getStatuses({ store }: TestApp) {
  return selectOutboxEntries(store.getState()).map(({ status }) => status);
}

function getSentRequests({ server }: TestApp) {
  return server.sockets.latest.getSentData('message.send');
}

function getSentTexts(app: TestApp) {
  return getSentRequests(app).map(({ text }) => text);
}

/** Queues a message while the socket is closed, lets it fail, and connects again. */
async function queueFailedMessage(app: TestApp, text: string) {
  app.store.dispatch(appBackgrounded());
  const entry = queueMessage(app, text);
  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);
  app.store.dispatch(appForegrounded());
  await app.server.sockets.latest.accept();
  return entry;
}

describe('sending', () => {
  it('replaces the entry with the acknowledged message', async () => {
    const app = await startChatApp();
    const entry = queueMessage(app, 'hello');

    await receiveFrame(app, { type: 'message.ack', data: app.conversation.addSentMessage(entry) });

    expect(getStatuses(app)).toEqual([]);
    expect(getShownTexts(app)).toEqual(['hello']);
  });

  it('writes each message once to a connection', async () => {
    const app = await startChatApp();

    queueMessage(app, 'one');
    queueMessage(app, 'two');

    expect(getSentTexts(app)).toEqual(['one', 'two']);
  });

  it('keeps the order when the clock is set back a day', async () => {
    const app = await startChatApp();

    queueMessage(app, 'one');
    jest.setSystemTime(Date.now() - DAY_MS);
    queueMessage(app, 'two');
    await reconnectSocket(app);

    expect(getSentTexts(app)).toEqual(['one', 'two']);
  });

  it('resends the same clientId when the ack is lost with the connection', async () => {
    const app = await startChatApp();
    const { clientId } = queueMessage(app, 'hello');

    await reconnectSocket(app);

    expect(getSentRequests(app)).toMatchObject([{ clientId }]);
  });

  it('ignores another member’s message with the same clientId', async () => {
    const app = await startChatApp();
    const { clientId } = queueMessage(app, 'hello');

    await receiveFrame(app, { type: 'message.new', data: buildMessage(1, { clientId }) });

    expect(getStatuses(app)).toEqual(['sending']);
  });
});

describe('failure', () => {
  it('marks a message failed after 30 s without an ack', async () => {
    const app = await startChatApp();
    queueMessage(app, 'hello');

    await jest.advanceTimersByTimeAsync(29_999);
    expect(getStatuses(app)).toEqual(['sending']);
    await jest.advanceTimersByTimeAsync(1);
    expect(getStatuses(app)).toEqual(['failed']);
  });

  it('marks a rejected message failed at once, with the code', async () => {
    const app = await startChatApp();
    const { clientId } = queueMessage(app, 'hello');

    const data = { clientId, code: 'rate_limited', detail: '' };
    await receiveFrame(app, { type: 'message.rejected', data });

    expect(selectOutboxEntries(app.store.getState())).toMatchObject([
      { status: 'failed', failureCode: 'rate_limited' },
    ]);
  });

  it('sends a later message without the failed one', async () => {
    const app = await startChatApp();
    await queueFailedMessage(app, 'one');

    queueMessage(app, 'two');

    expect(getSentTexts(app)).toEqual(['two']);
  });

  it('retries with the same clientId', async () => {
    const app = await startChatApp();
    const { clientId } = await queueFailedMessage(app, 'hello');

    app.store.dispatch(messageRetried(clientId));

    expect(getSentRequests(app)).toMatchObject([{ clientId, text: 'hello' }]);
  });

  it('gives a retry its own 30 s', async () => {
    const app = await startChatApp();
    const { clientId } = await queueFailedMessage(app, 'hello');

    app.store.dispatch(messageRetried(clientId));

    await jest.advanceTimersByTimeAsync(29_999);
    expect(getStatuses(app)).toEqual(['sending']);
    await jest.advanceTimersByTimeAsync(1);
    expect(getStatuses(app)).toEqual(['failed']);
  });

  it('marks a failed message sent when catching up finds its copy', async () => {
    const app = await startChatApp();
    app.conversation.addSentMessage(await queueFailedMessage(app, 'hello'));

    await reconnectSocket(app);

    expect(getStatuses(app)).toEqual([]);
    expect(getShownTexts(app)).toEqual(['hello']);
  });
});

describe('images', () => {
  it('holds back later messages until the image is uploaded', async () => {
    const app = await startChatApp();
    const upload = createDeferredResponse();
    app.server.on('POST /files', () => upload.promise);

    queueMessage(app, 'one', { image: PHOTO });
    queueMessage(app, 'two');
    await jest.advanceTimersByTimeAsync(1000);
    upload.resolve({ key: 'file-1' });
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentRequests(app)).toMatchObject([
      { text: 'one', imageKey: 'file-1' },
      { text: 'two' },
    ]);
  });

  it('uploads once across a reconnect', async () => {
    const app = await startChatApp();
    app.server.on('POST /files', () => ({ key: 'file-1' }));

    queueMessage(app, '', { image: PHOTO });
    await reconnectSocket(app);

    expect(app.server.getRequests('POST /files')).toHaveLength(1);
  });

  it('fails only the message whose upload is refused', async () => {
    const app = await startChatApp();
    app.server.on('POST /files', () => createProblem(413, 'storage_quota_exceeded'));

    queueMessage(app, 'one', { image: PHOTO });
    queueMessage(app, 'two');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatuses(app)).toEqual(['failed', 'sending']);
    expect(getSentTexts(app)).toEqual(['two']);
  });

  it('uploads again on a retry after the upload has expired', async () => {
    const app = await startChatApp();
    app.server.on('POST /files', () => ({ key: 'file-1' }));
    const { clientId } = queueMessage(app, '', { image: PHOTO });
    await jest.advanceTimersByTimeAsync(0);

    const data = { clientId, code: 'file_unavailable', detail: '' };
    await receiveFrame(app, { type: 'message.rejected', data });
    app.store.dispatch(messageRetried(clientId));
    await jest.advanceTimersByTimeAsync(0);

    expect(app.server.getRequests('POST /files')).toHaveLength(2);
  });
});

describe('restart', () => {
  it('sends a message that was unsent when the app was killed', async () => {
    const app = await startChatApp();
    const { clientId } = queueMessage(app, 'hello');

    const restartedApp = await restartTestApp(app);
    await restartedApp.server.sockets.latest.accept();

    expect(getSentRequests(restartedApp)).toMatchObject([{ clientId }]);
  });

  it('shows a message as failed when its 30 s passed while the app was not running', async () => {
    const app = await startChatApp();
    queueMessage(app, 'hello');

    jest.setSystemTime(Date.now() + DAY_MS);
    const restartedApp = await restartTestApp(app);
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatuses(restartedApp)).toEqual(['failed']);
  });

  it('keeps unsent messages when the message cache is corrupt', async () => {
    const app = await startChatApp(1);
    queueMessage(app, 'hello');
    await jest.advanceTimersByTimeAsync(5000);
    jest.spyOn(console, 'log').mockImplementationOnce(() => undefined);

    await AsyncStorage.setItem('member:histories', '{"byConversationId":');
    const restartedApp = await restartTestApp(app);

    expect(getShownTexts(restartedApp)).toEqual([]);
    expect(getStatuses(restartedApp)).toEqual(['sending']);
  });

  it('erases unsent messages at sign-out', async () => {
    const app = await startChatApp();
    queueMessage(app, 'hello');

    await app.store.dispatch(signOut());

    expect(getStatuses(await restartTestApp(app))).toEqual([]);
  });
});
