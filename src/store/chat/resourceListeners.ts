import { baseApi, type TAG_TYPES } from '../../services/baseApi';
import type { ChangedResource } from '../../services/generated/schema';
import { refetchSubscribedQueries } from '../queryRefetching';
import type { StartAppListening } from '../types';
import { resourceChanged, socketReady } from './chatEvents';
import { selectConversations } from './conversationsSlice';
import { refreshConversation, refreshConversationList } from './conversationThunks';

const TAGS_BY_RESOURCE: Record<ChangedResource, (typeof TAG_TYPES)[number][]> = {
  connection: ['Block', 'Connection', 'Invitation', 'User'],
  conversation: [],
  deal: ['Deal'],
  group: ['Group', 'GroupMember', 'Invitation'],
  invitation: ['Group', 'Invitation'],
  plan: ['Plan'],
  valuation: ['Valuation'],
};

/** Refetches the records that the server reports as changed. */
export function addResourceListeners(startListening: StartAppListening) {
  startListening({
    actionCreator: resourceChanged,
    effect: async ({ payload: { resource, id } }, { dispatch, getState }) => {
      dispatch(baseApi.util.invalidateTags(TAGS_BY_RESOURCE[resource]));

      if (resource === 'conversation') await dispatch(refreshConversation(id));
      // A block also changes which messages are collapsed in every shared group.
      if (resource === 'connection') await dispatch(refreshConversationList());
      if (resource === 'group') {
        const conversation = selectConversations(getState()).find(({ groupId }) => groupId === id);
        await dispatch(
          conversation ? refreshConversation(conversation.id) : refreshConversationList(),
        );
      }
    },
  });

  // These events are not replayed, so any of them may have been missed.
  startListening({
    actionCreator: socketReady,
    effect: (_action, { dispatch }) => dispatch(refetchSubscribedQueries()),
  });
}
