import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { isClientError } from '../services/apiError';

interface UpsertRequests<Saved> {
  create: (id: string) => Promise<Saved>;
  update: (id: string, stored: Saved) => Promise<Saved>;
}

/**
 * Returns a function that creates an editable record under one id for all attempts. After an attempt
 * that may have been stored, it also sends `update`, because a repeated `create` changes nothing.
 */
export function useUpsert() {
  const uncertainIdRef = useRef<string>(undefined);

  return async function upsertRecord<Saved>({
    create,
    update,
  }: UpsertRequests<Saved>): Promise<Saved> {
    const isRetry = uncertainIdRef.current !== undefined;
    const id = uncertainIdRef.current ?? randomUUID();
    try {
      const created = await create(id);
      const saved = isRetry ? await update(id, created) : created;
      uncertainIdRef.current = undefined;
      return saved;
    } catch (error) {
      if (!isClientError(error)) uncertainIdRef.current = id;
      throw error;
    }
  };
}
