import type { Message } from '../../services/generated/schema';

function collectDeletedIds(messages: Message[]): Set<string> {
  const deletedIds = new Set<string>();
  for (const { id, isDeleted, replyTo } of messages) {
    if (isDeleted) deletedIds.add(id);
    if (replyTo?.isDeleted) deletedIds.add(replyTo.id);
  }
  return deletedIds;
}

/** Deleting a message does not change the revision of its replies, so the client clears quotes. */
function clearDeletedQuote(message: Message, deletedIds: Set<string>): Message {
  const { replyTo } = message;
  if (!replyTo || replyTo.isDeleted || !deletedIds.has(replyTo.id)) return message;
  const { id, sequenceNumber, sender } = replyTo;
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

  const deletedIds = collectDeletedIds(allMessages);
  return [...messagesById.values()]
    .map((message) => clearDeletedQuote(message, deletedIds))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}
