import { isAnyOf } from '@reduxjs/toolkit';

import type { LocalFile } from '../../platform/uploadPart';
import { hasErrorCode, isApiError } from '../../services/apiError';
import type { ChatSocket } from '../../services/chatSocket';
import { uploadFile } from '../../services/fileUpload';
import { sessionStarted } from '../sessionSlice';
import type { AppDispatch, RootState, StartAppListening } from '../types';
import { socketReady } from './chatEvents';
import {
  imageUploaded,
  messageDiscarded,
  messageFailed,
  messageQueued,
  messageRetried,
  selectOutboxEntries,
  selectOutboxEntry,
  type OutboxEntry,
} from './outboxSlice';
import { selectIsSocketReady } from './socketSlice';

export const SEND_TIMEOUT_MS = 30_000;

type Attempt = Pick<OutboxEntry, 'clientId' | 'queuedAt'>;

interface ListenerApi {
  condition: (
    predicate: (action: unknown, state: RootState) => boolean,
    timeoutMs: number,
  ) => Promise<boolean>;
  dispatch: AppDispatch;
}

function selectSendingEntries(state: RootState): OutboxEntry[] {
  return selectOutboxEntries(state).filter((entry) => entry.status === 'sending');
}

async function failOnTimeout({ clientId, queuedAt }: Attempt, api: ListenerApi) {
  // Time has elapsed only for an attempt from before a restart. The clock may have been set back.
  const elapsedMs = Math.min(Math.max(Date.now() - queuedAt, 0), SEND_TIMEOUT_MS);
  const isSettled = await api.condition(
    (_action, state) => selectOutboxEntry(state, clientId)?.status !== 'sending',
    SEND_TIMEOUT_MS - elapsedMs,
  );
  if (!isSettled) api.dispatch(messageFailed({ clientId }));
}

/** Sends the outbox in order, and fails each message that gets no answer in time. */
export function addOutboxListeners(startListening: StartAppListening, socket: ChatSocket) {
  /** The entries written to the current connection. A state change gives an entry a new identity. */
  let writtenEntries = new WeakSet<OutboxEntry>();
  const uploadingClientIds = new Set<string>();

  async function uploadImage(clientId: string, file: LocalFile, dispatch: AppDispatch) {
    if (uploadingClientIds.has(clientId)) return;
    uploadingClientIds.add(clientId);
    const result = await dispatch(uploadFile({ file, purpose: 'message_image' }));
    uploadingClientIds.delete(clientId);

    if (uploadFile.fulfilled.match(result)) {
      dispatch(imageUploaded({ clientId, imageKey: result.payload.key }));
    } else if (!hasErrorCode(result.payload, 'timeout', 'unreachable')) {
      // After a network failure, the next connection repeats the upload.
      const code = isApiError(result.payload) ? result.payload.code : undefined;
      dispatch(messageFailed({ clientId, code }));
    }
  }

  function writeEntry(entry: OutboxEntry) {
    if (writtenEntries.has(entry)) return;
    writtenEntries.add(entry);
    const { conversationId, clientId, text, imageKey, replyTo } = entry;
    socket.send({
      type: 'message.send',
      data: { conversationId, clientId, text, imageKey, replyToMessageId: replyTo?.id },
    });
  }

  startListening({
    matcher: isAnyOf(
      imageUploaded,
      messageDiscarded,
      messageFailed,
      messageQueued,
      messageRetried,
      socketReady,
    ),
    effect: async (action, { dispatch, getState }) => {
      if (socketReady.match(action)) writtenEntries = new WeakSet();
      if (!selectIsSocketReady(getState())) return;

      // The server stores frames in the order that it reads them, so only an upload holds back
      // later messages, and only those of its own conversation.
      const waitingConversationIds = new Set<string>();
      const uploads: Promise<void>[] = [];
      for (const entry of selectSendingEntries(getState())) {
        if (entry.image && !entry.imageKey) {
          waitingConversationIds.add(entry.conversationId);
          uploads.push(uploadImage(entry.clientId, entry.image, dispatch));
        } else if (!waitingConversationIds.has(entry.conversationId)) {
          writeEntry(entry);
        }
      }
      await Promise.all(uploads);
    },
  });

  startListening({
    actionCreator: messageQueued,
    effect: ({ payload }, api) => failOnTimeout(payload, api),
  });

  startListening({
    actionCreator: messageRetried,
    effect: ({ payload }, api) => failOnTimeout(payload, api),
  });

  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, api) => {
      const restoredEntries = selectSendingEntries(api.getState());
      await Promise.all(restoredEntries.map((entry) => failOnTimeout(entry, api)));
    },
  });
}
