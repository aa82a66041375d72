import type { ApiClient } from './apiClient';
import type {
  Conversation,
  ConversationPage,
  Message,
  MessageChanges,
  MessagePage,
} from './generated/schema';

// Chat is outside RTK Query: socket events and responses merge into the same slices.

const CONVERSATION_PAGE_SIZE = 100;
const MESSAGE_PAGE_SIZE = 50;

export type MessageReference = Pick<Message, 'conversationId' | 'id'>;

function getConversationUrl(conversationId: string): string {
  return `/conversations/${encodeURIComponent(conversationId)}`;
}

function getMessageUrl({ conversationId, id }: MessageReference): string {
  return `${getConversationUrl(conversationId)}/messages/${id}`;
}

export function getConversationPage(apiClient: ApiClient, cursor?: string) {
  return apiClient.send<ConversationPage>({
    url: '/conversations',
    params: { cursor, limit: CONVERSATION_PAGE_SIZE },
  });
}

export function getConversation(apiClient: ApiClient, conversationId: string) {
  return apiClient.send<Conversation>({ url: getConversationUrl(conversationId) });
}

export function postDirectConversation(apiClient: ApiClient, userId: string) {
  return apiClient.send<Conversation>({ url: '/conversations', method: 'POST', data: { userId } });
}

export function patchConversation(apiClient: ApiClient, conversationId: string, isMuted: boolean) {
  return apiClient.send<Conversation>({
    url: getConversationUrl(conversationId),
    method: 'PATCH',
    data: { isMuted },
  });
}

/** Gets the newest page, or the page that ends before `beforeSequenceNumber`. */
export function getMessagePage(
  apiClient: ApiClient,
  conversationId: string,
  beforeSequenceNumber?: number,
) {
  return apiClient.send<MessagePage>({
    url: `${getConversationUrl(conversationId)}/messages`,
    params: { cursor: beforeSequenceNumber, limit: MESSAGE_PAGE_SIZE },
  });
}

export function getMessageChanges(
  apiClient: ApiClient,
  conversationId: string,
  afterRevision: number,
) {
  return apiClient.send<MessageChanges>({
    url: `${getConversationUrl(conversationId)}/changes`,
    params: { afterRevision },
  });
}

export function sendMessageRequest(
  apiClient: ApiClient,
  method: 'DELETE' | 'GET',
  message: MessageReference,
) {
  return apiClient.send<Message>({ url: getMessageUrl(message), method });
}
