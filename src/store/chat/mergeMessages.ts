import type { Message, MessageQuote } from '../../services/generated/schema';

/** Maps each deleted message's id to whether its sender's account was deleted too. */
function collectDeletions(messages: Message[]): Map<string, boolean> {
  const deletions = new Map<string, boolean>();
  function addDeletion({ id, isDeleted, sender }: Message | MessageQuote) {
    if (isDeleted) deletions.set(id, deletions.get(id) === true || sender === undefined);
  }

  for (const message of messages) {
    addDeletion(message);
    if (message.replyTo) addDeletion(message.replyTo);
  }
  return deletions;
}

/** Deleting a message does not change the revision of its replies, so the client clears quotes. */
function clearDeletedQuote(message: Message, deletions: Map<string, boolean>): Message {
  const { replyTo } = message;
  if (!replyTo || !deletions.has(replyTo.id)) return message;

  const { id, sequenceNumber } = replyTo;
  const sender = deletions.get(id) ? undefined : replyTo.sender;
  if (replyTo.isDeleted && sender === replyTo.sender) return message;
  return {
    ...message,
    replyTo: { id, sequenceNumber, sender, text: '', hasImage: false, isDeleted: true },
  };
}

/**
 * Upserts `incomingMessages` by id and returns the result in display order. An equal or higher
 * revision wins. Every unchanged message keeps its identity, so its row does not render again.
 */
export function mergeMessages(heldMessages: Message[], incomingMessages: Message[]): Message[] {
  const allMessages = [...heldMessages, ...incomingMessages];
  const messagesById = new Map<string, Message>();
  for (const message of allMessages) {
    const heldRevision = messagesById.get(message.id)?.revision ?? 0;
    if (message.revision >= heldRevision) messagesById.set(message.id, message);
  }

  const deletions = collectDeletions(allMessages);
  return [...messagesById.values()]
    .map((message) => clearDeletedQuote(message, deletions))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}
