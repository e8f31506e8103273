import type {AppThunk} from '@store/types';

import {itemDiscarded, selectOutboxItem} from '../state/outboxSlice';
import {canDiscardItem} from './sendRules';

/** Removes an unsent message. Returns false if it has been sent, or is being sent. */
export function discardItem(clientId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const item = selectOutboxItem(getState(), clientId);
    if (!item || !canDiscardItem(item)) {
      return false;
    }
    dispatch(itemDiscarded(clientId));
    return true;
  };
}
