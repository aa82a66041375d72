import type {
  Conversation,
  Message,
  MessageChanges,
  MessagePage,
  SendMessageRequest,
} from '../src/services/generated/schema';
import { ALEX, buildConversation, buildMessage } from './chatBuilders';
import type { FakeServer } from './fakeServer';
import { createProblem, type FakeRequest } from './responses';

interface FakeConversationOptions {
  conversation?: Conversation;
  /** Overrides the page size that the client asks for. */
  pageSize?: number;
  /** A client that is further behind than this must reload. */
  maxChangeCount?: number;
  /** Decides when a response, computed at the time of its request, reaches the client. */
  deliverResponse?: (response: unknown) => unknown;
}

/** The server's state and HTTP routes for one conversation, as Alex sees it. It sends no frames. */
export class FakeConversation {
  /** The fields that do not follow from the messages. */
  fields: Conversation;
  isRemoved = false;

  private readonly messages: Message[] = [];
  private revision = 0;

  constructor(
    private readonly server: FakeServer,
    private readonly options: FakeConversationOptions = {},
  ) {
    this.fields = options.conversation ?? buildConversation();
    const url = `/conversations/${this.fields.id}`;
    server.on('GET /conversations', () =>
      this.deliver({ items: this.isRemoved ? [] : [this.getConversation()] }),
    );
    this.addRoute(`GET ${url}`, () => this.getConversation());
    this.addRoute(`GET ${url}/messages`, (request) => this.getPage(request));
    this.addRoute(`GET ${url}/changes`, (request) => this.getChanges(request));
    this.addRoute(`PATCH ${url}`, ({ body }) => {
      this.fields = { ...this.fields, ...body };
      return this.getConversation();
    });
  }

  addMessage(overrides: Partial<Message> = {}): Message {
    this.revision += 1;
    const message = buildMessage(this.revision, { conversationId: this.fields.id, ...overrides });
    this.messages.push(message);
    const url = `/conversations/${message.conversationId}/messages/${message.id}`;
    this.addRoute(`DELETE ${url}`, () => this.deleteMessage(message.id));
    return this.resolveQuote(message);
  }

  addMessages(count: number): Message[] {
    return Array.from({ length: count }, () => this.addMessage());
  }

  /** Stores a `message.send` frame of Alex's. */
  addSentMessage({ clientId, text }: SendMessageRequest): Message {
    return this.addMessage({ clientId, text, sender: ALEX });
  }

  deleteMessage(messageId: string): Message {
    const index = this.messages.findIndex(({ id }) => id === messageId);
    const message = this.messages[index];
    if (!message) throw new Error(`no message has the id ${messageId}`);
    if (message.isDeleted) return message;

    this.revision += 1;
    const { image: _image, replyTo: _replyTo, ...fields } = message;
    const deletedMessage = { ...fields, text: '', isDeleted: true, revision: this.revision };
    this.messages[index] = deletedMessage;
    return deletedMessage;
  }

  getMessages(): Message[] {
    return this.messages.map((message) => this.resolveQuote(message));
  }

  getConversation(): Conversation {
    const lastMessage = this.getMessages().at(-1);
    const unreadMessages = this.messages.filter(
      ({ senderId, sequenceNumber, isDeleted }) =>
        senderId !== ALEX.id && !isDeleted && sequenceNumber > this.fields.readSequenceNumber,
    );
    return {
      ...this.fields,
      revision: this.revision,
      lastMessage,
      lastMessageAt: lastMessage?.sentAt ?? this.fields.lastMessageAt,
      unreadCount: Math.min(unreadMessages.length, 100),
    };
  }

  private getPage({ params }: FakeRequest): MessagePage {
    const cursor = Number(params.cursor ?? Infinity);
    const messages = this.getMessages().filter(({ sequenceNumber }) => sequenceNumber < cursor);
    const items = messages.slice(-(this.options.pageSize ?? Number(params.limit))).reverse();
    const hasMore = items.length < messages.length;
    return {
      items,
      revision: this.revision,
      nextCursor: hasMore ? String(items.at(-1)?.sequenceNumber) : undefined,
    };
  }

  private getChanges({ params }: FakeRequest): MessageChanges {
    const afterRevision = Number(params.afterRevision);
    const requiresReload = this.revision - afterRevision > (this.options.maxChangeCount ?? 200);
    const items = this.getMessages().filter(({ revision }) => revision > afterRevision);
    return { items: requiresReload ? [] : items, revision: this.revision, requiresReload };
  }

  private resolveQuote(message: Message): Message {
    const quoted = message.replyTo && this.messages.find(({ id }) => id === message.replyTo?.id);
    if (!quoted) return message;
    const { id, sequenceNumber, sender, text, dealId, isDeleted } = quoted;
    return {
      ...message,
      replyTo: { id, sequenceNumber, sender, text, dealId, isDeleted, hasImage: false },
    };
  }

  private addRoute(route: string, getResponse: (request: FakeRequest) => unknown) {
    this.server.on(route, (request) =>
      this.deliver(this.isRemoved ? createProblem(404, 'not_found') : getResponse(request)),
    );
  }

  private deliver(response: unknown): unknown {
    return this.options.deliverResponse?.(response) ?? response;
  }
}
