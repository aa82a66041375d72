import { selectIsOnline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/types';

/** The result of an endpoint's `select`. */
type QuerySelector = (state: RootState) => { fulfilledTimeStamp?: number };

/**
 * Returns the `lastUpdatedAt` of a Screen whose query belongs to a child. It is undefined while
 * online, so that a refetch does not render the screen.
 */
export function useOfflineFetchTime(selectQuery: QuerySelector): number | undefined {
  return useAppSelector((state) =>
    selectIsOnline(state) ? undefined : selectQuery(state).fulfilledTimeStamp,
  );
}
