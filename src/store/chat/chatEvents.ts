import { createAction } from '@reduxjs/toolkit';

import type {
  Conversation,
  Message,
  MessageChanges,
  MessagePage,
  ReadEvent,
  ResourceChangedEvent,
} from '../../services/generated/schema';

// Facts from the server, each of which several slices or listeners act on.

/** The payload of an action whose effect depends on who is signed in. */
type ForMember<Payload> = Payload & { currentUserId: string };

/** The socket is subscribed. Events before this moment may have been missed. */
export const socketReady = createAction('chat/socketReady');
export const socketDisconnected = createAction('chat/socketDisconnected');

export const conversationsReceived = createAction<Conversation[]>('chat/conversationsReceived');

/** The conversation no longer exists for this member. */
export const conversationRemoved = createAction<string>('chat/conversationRemoved');

/** An acknowledgement, a new message or a change to one. */
export const messageReceived =
  createAction<ForMember<{ message: Message }>>('chat/messageReceived');

export const newestPageReceived =
  createAction<ForMember<MessagePage & { conversationId: string }>>('chat/newestPageReceived');

export const olderPageReceived =
  createAction<ForMember<MessagePage & { conversationId: string; beforeSequenceNumber: number }>>(
    'chat/olderPageReceived',
  );

export const changesReceived =
  createAction<ForMember<MessageChanges & { conversationId: string }>>('chat/changesReceived');

export const readMarkerReceived = createAction<ForMember<ReadEvent>>('chat/readMarkerReceived');

export const resourceChanged = createAction<ResourceChangedEvent>('chat/resourceChanged');
