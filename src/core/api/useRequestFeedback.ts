import {useCallback} from 'react';

import {useToast} from '@shared/hooks/useToast';

import {getErrorMessage} from './errorMessages';

/** Returns a function that shows a mutation's outcome in a toast and resolves to its success. */
export function useRequestFeedback() {
  const showToast = useToast();

  return useCallback(
    async (
      request: {unwrap: () => Promise<unknown>},
      successMessage?: string,
    ): Promise<boolean> => {
      try {
        await request.unwrap();
        if (successMessage) {
          showToast(successMessage);
        }
        return true;
      } catch (error) {
        showToast(getErrorMessage(error), 'error');
        return false;
      }
    },
    [showToast],
  );
}
