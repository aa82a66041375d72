import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { getShownMessages, receiveFrame, reconnectSocket } from '../../../test/chatApp';
import { ALEX, CONVERSATION_ID, MARCUS } from '../../../test/chatBuilders';
import { FakeConversation } from '../../../test/fakeConversation';
import { startTestApp } from '../../../test/testApp';
import type { ServerFrame } from '../../services/generated/schema';
import { signOut } from '../sessionThunks';
import { selectConversation } from './conversationsSlice';
import { loadConversation } from './conversationThunks';
import { selectHistory } from './historiesSlice';
import { loadOlderPage } from './historyThunks';

const PARAMETERS = { seed: 20_260_105, numRuns: 150 };

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    'addMessage',
    'addOwnMessage',
    'addReply',
    'deleteMessage',
    'readOnOtherDevice',
    'deliverFrame',
    'duplicateFrame',
    'dropFrame',
    'deliverResponse',
    'loadOlderPage',
  ),
  /** Selects the message, frame or response that the step acts on. */
  index: fc.nat(),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs the real store against a server whose frames and responses wait until a step moves them. */
async function startSimulation() {
  await AsyncStorage.clear();
  const app = await startTestApp();
  const frames: ServerFrame[] = [];
  const responses: (() => void)[] = [];
  // Small limits make paging and the reload of a client that is far behind frequent.
  const conversation = new FakeConversation(app.server, {
    pageSize: 3,
    maxChangeCount: 4,
    deliverResponse: (response) =>
      new Promise((resolve) => responses.push(() => resolve(response))),
  });
  conversation.addMessages(7);
  await app.server.sockets.latest.accept();
  void app.store.dispatch(loadConversation(CONVERSATION_ID));

  async function runStep({ kind, index }: Step) {
    const messages = conversation.getMessages();
    const message = messages[index % messages.length]!;
    const frameIndex = index % frames.length;
    const frame = frames[frameIndex];

    if (kind === 'addMessage' || kind === 'addOwnMessage' || kind === 'addReply') {
      const data = conversation.addMessage({
        sender: kind === 'addOwnMessage' ? ALEX : MARCUS,
        replyTo: kind === 'addReply' ? { ...message, hasImage: false } : undefined,
      });
      frames.push({ type: 'message.new', data });
    }
    if (kind === 'deleteMessage') {
      frames.push({ type: 'message.updated', data: conversation.deleteMessage(message.id) });
    }
    if (kind === 'readOnOtherDevice') {
      const { fields } = conversation;
      fields.readSequenceNumber = Math.max(fields.readSequenceNumber, message.sequenceNumber);
      const data = { conversationId: fields.id, userId: ALEX.id };
      frames.push({ type: 'read', data: { ...data, sequenceNumber: fields.readSequenceNumber } });
    }
    if (frame && (kind === 'deliverFrame' || kind === 'dropFrame')) frames.splice(frameIndex, 1);
    if (frame && (kind === 'deliverFrame' || kind === 'duplicateFrame')) {
      app.server.sockets.latest.receive(frame);
    }
    if (kind === 'deliverResponse') responses.splice(index % responses.length, 1)[0]?.();
    if (kind === 'loadOlderPage') void app.store.dispatch(loadOlderPage(CONVERSATION_ID));
    await jest.advanceTimersByTimeAsync(0);
  }

  async function deliverAllResponses() {
    await jest.advanceTimersByTimeAsync(0);
    while (responses.length > 0) await runStep({ kind: 'deliverResponse', index: 0 });
  }

  /** Lets every request finish, loads all pages and returns what the client holds. */
  async function finishSimulation() {
    await deliverAllResponses();
    while (selectHistory(app.store.getState(), CONVERSATION_ID)?.startSequenceNumber) {
      await runStep({ kind: 'loadOlderPage', index: 0 });
      await deliverAllResponses();
    }
    const clientState = {
      messages: getShownMessages(app),
      conversation: selectConversation(app.store.getState(), CONVERSATION_ID),
    };
    // Ends this run's socket and timers.
    await app.store.dispatch(signOut());
    return clientState;
  }

  return { app, conversation, runStep, finishSimulation };
}

it('equals a fresh fetch after a reconnect, whatever was dropped, duplicated or reordered', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { app, conversation, runStep, finishSimulation } = await startSimulation();
      for (const step of steps) await runStep(step);

      await reconnectSocket(app);

      expect(await finishSimulation()).toEqual({
        messages: conversation.getMessages(),
        conversation: conversation.getConversation(),
      });
    }),
    PARAMETERS,
  ));

it('holds the messages of a fresh fetch without a reconnect, once the latest event arrives', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { app, conversation, runStep, finishSimulation } = await startSimulation();
      for (const step of steps) await runStep(step);

      await receiveFrame(app, { type: 'message.new', data: conversation.addMessage() });

      expect((await finishSimulation()).messages).toEqual(conversation.getMessages());
    }),
    PARAMETERS,
  ));
