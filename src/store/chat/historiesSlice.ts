import { createSlice, original } from '@reduxjs/toolkit';

import type { Message, MessagePage } from '../../services/generated/schema';
import {
  changesReceived,
  conversationRemoved,
  messageReceived,
  newestPageReceived,
  olderPageReceived,
} from './chatEvents';
import { mergeMessages } from './mergeMessages';

export interface MessageHistory {
  /**
   * In display order. A change to a message before `startSequenceNumber` is held but not shown, so
   * that an older page that is still in flight cannot undo it.
   */
  messages: Message[];
  /** Where the loaded pages start; 0 once the conversation's first message is loaded. */
  startSequenceNumber: number;
  /** The revision at which the newest page was loaded. */
  baseRevision: number;
  /** Every change up to this revision is reflected. */
  syncedRevision: number;
}

export type HistoriesById = Record<string, MessageHistory>;

const initialState: { byConversationId: HistoriesById } = { byConversationId: {} };

function getStartSequenceNumber({ nextCursor }: MessagePage): number {
  return Number(nextCursor ?? 0);
}

/** Reads past the Immer draft, which would otherwise create a proxy for every message. */
function getHeldMessages(history: MessageHistory | undefined): Message[] {
  return (history && original(history)?.messages) ?? [];
}

/** Holds the messages of the conversations that the member has opened. */
export const historiesSlice = createSlice({
  name: 'histories',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(messageReceived, (state, { payload: { message } }) => {
        const history = state.byConversationId[message.conversationId];
        if (!history) return;
        history.messages = mergeMessages(getHeldMessages(history), [message]);
        if (message.revision === history.syncedRevision + 1) history.syncedRevision += 1;
      })
      .addCase(changesReceived, (state, { payload: changes }) => {
        const history = state.byConversationId[changes.conversationId];
        if (!history) return;
        history.messages = mergeMessages(getHeldMessages(history), changes.items);
        history.syncedRevision = Math.max(history.syncedRevision, changes.revision);
      })
      .addCase(newestPageReceived, (state, { payload: page }) => {
        const history = state.byConversationId[page.conversationId];
        if (history && history.syncedRevision >= page.revision) return;
        const newerMessages = getHeldMessages(history).filter(
          (message) => message.revision > page.revision,
        );
        state.byConversationId[page.conversationId] = {
          messages: mergeMessages(newerMessages, page.items),
          startSequenceNumber: getStartSequenceNumber(page),
          baseRevision: page.revision,
          syncedRevision: page.revision,
        };
      })
      .addCase(olderPageReceived, (state, { payload: page }) => {
        const history = state.byConversationId[page.conversationId];
        // The page may have been requested for a history that has since been reloaded.
        if (history?.startSequenceNumber !== page.beforeSequenceNumber) return;
        if (page.revision < history.baseRevision) return;
        history.messages = mergeMessages(getHeldMessages(history), page.items);
        history.startSequenceNumber = getStartSequenceNumber(page);
      })
      .addCase(conversationRemoved, (state, { payload: conversationId }) => {
        delete state.byConversationId[conversationId];
      });
  },
  selectors: {
    selectHistory: (state, conversationId: string) => state.byConversationId[conversationId],
  },
});

export const { selectHistory } = historiesSlice.selectors;

export function getLoadedMessages({ messages, startSequenceNumber }: MessageHistory): Message[] {
  return messages.filter((message) => message.sequenceNumber >= startSequenceNumber);
}
