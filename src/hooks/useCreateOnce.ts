import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { ConfirmationOptions } from '../components/modals/ConfirmationDialog';
import { useConfirmation } from '../contexts/DialogContext';
import { isClientError } from '../services/apiError';

interface CreateOnceOptions<Request, Saved> {
  create: (request: Request & { id: string }) => Promise<Saved>;
  /** Resolves to whether the server stored an earlier version of `request` under its id. */
  isEarlierVersionStored: (request: Request & { id: string }) => Promise<boolean>;
  /** Asks whether to create a second record beside that version. */
  duplicateConfirmation: Omit<ConfirmationOptions, 'cancelLabel'>;
}

/**
 * Returns a function that creates a record which cannot be edited, under one id for all attempts.
 * If the request was edited after the server stored it, the function asks before it creates a
 * second record, and resolves to undefined when the member declines. See also useUpsert.
 */
export function useCreateOnce<Request extends object, Saved>({
  create,
  isEarlierVersionStored,
  duplicateConfirmation,
}: CreateOnceOptions<Request, Saved>) {
  const requestConfirmation = useConfirmation();
  const uncertainAttemptRef = useRef<{ id: string; requestJson: string }>(undefined);

  return async function createOnce(request: Request): Promise<Saved | undefined> {
    const requestJson = JSON.stringify(request);
    const attempt = uncertainAttemptRef.current;
    const isEdited = attempt !== undefined && attempt.requestJson !== requestJson;
    if (isEdited && (await isEarlierVersionStored({ ...request, id: attempt.id }))) {
      const options = { ...duplicateConfirmation, cancelLabel: 'Not now' };
      if (!(await requestConfirmation(options))) return undefined;
      uncertainAttemptRef.current = undefined;
    }

    const id = uncertainAttemptRef.current?.id ?? randomUUID();
    try {
      return await create({ ...request, id });
    } catch (error) {
      if (!isClientError(error)) uncertainAttemptRef.current = { id, requestJson };
      throw error;
    }
  };
}
