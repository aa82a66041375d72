import type { ServerFrame } from '../../services/generated/schema';
import { selectCurrentUserId } from '../sessionSlice';
import type { AppThunk } from '../types';
import { messageReceived, readMarkerReceived, resourceChanged, socketReady } from './chatEvents';
import { messageFailed } from './outboxSlice';
import { typingReceived } from './typingSlice';

/** Dispatches the action that stands for a server frame. */
export function handleFrame(frame: ServerFrame): AppThunk {
  return (dispatch, getState) => {
    const currentUserId = selectCurrentUserId(getState());
    switch (frame.type) {
      case 'socket.ready':
        dispatch(socketReady());
        break;
      case 'message.ack':
      case 'message.new':
      case 'message.updated':
        dispatch(messageReceived({ message: frame.data, currentUserId }));
        break;
      case 'message.rejected':
        dispatch(messageFailed({ clientId: frame.data.clientId, code: frame.data.code }));
        break;
      case 'read':
        dispatch(readMarkerReceived({ ...frame.data, currentUserId }));
        break;
      case 'typing':
        dispatch(typingReceived(frame.data));
        break;
      case 'resource.changed':
        dispatch(resourceChanged(frame.data));
        break;
      // A refused `read` or `typing` frame needs no action, and `pong` only proves liveness.
      case 'socket.error':
      case 'pong':
        break;
    }
  };
}
