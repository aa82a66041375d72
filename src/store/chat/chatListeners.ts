import { ChatSocket, type CreateWebSocket } from '../../services/chatSocket';
import type { ThunkServices } from '../../services/thunkServices';
import type { AppDispatch, StartAppListening } from '../types';
import { socketDisconnected } from './chatEvents';
import { handleFrame } from './frameHandler';
import { addOutboxListeners } from './outboxListeners';
import { addResourceListeners } from './resourceListeners';
import { addSocketListeners } from './socketListeners';
import { addSyncListeners } from './syncListeners';
import { addTypingListeners } from './typingListeners';

interface ChatListenerOptions {
  dispatch: AppDispatch;
  services: ThunkServices;
  createWebSocket?: CreateWebSocket;
}

/** Connects the store to the chat socket, and returns the socket. */
export function addChatListeners(
  startListening: StartAppListening,
  { dispatch, services, createWebSocket = (url) => new WebSocket(url) }: ChatListenerOptions,
): ChatSocket {
  const socket = new ChatSocket({
    apiUrl: services.adapters.apiUrl,
    apiClient: services.apiClient,
    createWebSocket,
    onFrame: (frame) => dispatch(handleFrame(frame)),
    onDisconnect: () => dispatch(socketDisconnected()),
  });
  addSocketListeners(startListening, socket);
  addOutboxListeners(startListening, socket);
  addSyncListeners(startListening, socket);
  addTypingListeners(startListening, socket);
  addResourceListeners(startListening);
  return socket;
}
