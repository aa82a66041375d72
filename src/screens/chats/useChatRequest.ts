import { useCallback, useState } from 'react';

import type { ApiError } from '../../services/apiError';
import type { ChatThunk } from '../../store/chat/historyThunks';
import { useAppDispatch } from '../../store/hooks';

interface RequestState {
  status: 'unsettled' | 'settled';
  error?: ApiError;
}

// It is also the initial state, so that the request at a screen's mount causes no second render.
const UNSETTLED_STATE: RequestState = { status: 'unsettled' };

/** Tracks the latest outcome of the thunks that a screen dispatches through `sendRequest`. */
export function useChatRequest() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState(UNSETTLED_STATE);

  const sendRequest = useCallback(
    async (thunk: ChatThunk) => {
      setState(UNSETTLED_STATE);
      setState({ status: 'settled', error: await dispatch(thunk) });
    },
    [dispatch],
  );

  return { ...state, sendRequest };
}
