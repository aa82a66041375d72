import { useCallback, useState } from 'react';

import type { ApiError } from '../../services/apiError';
import type { ChatThunk } from '../../store/chat/historyThunks';
import { useAppDispatch } from '../../store/hooks';

interface RequestState {
  status: 'idle' | 'pending' | 'settled';
  error?: ApiError;
}

/** Tracks the latest outcome of the thunks that a screen dispatches through `sendRequest`. */
export function useChatRequest() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RequestState>({ status: 'idle' });

  const sendRequest = useCallback(
    async (thunk: ChatThunk) => {
      setState({ status: 'pending' });
      setState({ status: 'settled', error: await dispatch(thunk) });
    },
    [dispatch],
  );

  return { ...state, sendRequest };
}
