import { useRef } from 'react';

import { useDevice } from '../services/device';
import { toApiError } from '../store/api';
import { isRefusal } from '../store/api/isRefusal';

export interface SavedRequest<Input, Result> {
  result: Result;
  savedInput: Input;
  /** True when the server had already saved an earlier input, and so did not save the given one. */
  isEarlierInput: boolean;
}

function isClientIdReused(error: unknown): boolean {
  return toApiError(error).error_code === 'client_id_reused';
}

/** Returns a function that sends each input under one client id until one is saved, so that a retry saves once. */
export function useIdempotentRequest<Input, Result>(
  sendRequest: (input: Input, clientId: string) => Promise<Result>,
): (input: Input) => Promise<SavedRequest<Input, Result>> {
  const { createId } = useDevice();
  const pendingRequest = useRef<{ clientId: string; unansweredInputs: Input[] } | null>(null);

  /** The server returns a client id's result only for the input that it saved. */
  async function findSavedInput(inputs: Input[], clientId: string): Promise<SavedRequest<Input, Result> | undefined> {
    for (const input of inputs) {
      try {
        return { result: await sendRequest(input, clientId), savedInput: input, isEarlierInput: true };
      } catch (error) {
        if (!isClientIdReused(error)) throw error;
      }
    }
    return undefined;
  }

  async function sendInput(input: Input): Promise<SavedRequest<Input, Result>> {
    pendingRequest.current ??= { clientId: createId(), unansweredInputs: [] };
    const { clientId, unansweredInputs } = pendingRequest.current;
    try {
      return { result: await sendRequest(input, clientId), savedInput: input, isEarlierInput: false };
    } catch (error) {
      if (!isRefusal(error)) unansweredInputs.push(input);
      const savedRequest = isClientIdReused(error) && (await findSavedInput(unansweredInputs, clientId));
      if (savedRequest) return savedRequest;
      throw error;
    }
  }

  return async (input) => {
    const savedRequest = await sendInput(input);
    pendingRequest.current = null;
    return savedRequest;
  };
}
