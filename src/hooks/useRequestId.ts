import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that adds a client-generated id to a create request. An equal request gets the
 * same id, so a retry creates no duplicate. An edited one gets a new id, because the server would
 * answer the old id with the earlier record and drop the edit.
 */
export function useRequestId() {
  const idsByRequestRef = useRef(new Map<string, string>());

  return function addRequestId<Request extends object>(request: Request) {
    const requestKey = JSON.stringify(request);
    const id = idsByRequestRef.current.get(requestKey) ?? randomUUID();
    idsByRequestRef.current.set(requestKey, id);
    return { ...request, id };
  };
}
