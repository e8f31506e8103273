import {useRef, useState} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {api, type Decision, type OperatorAction} from '@core/api/generated';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useToast} from '@shared/hooks/useToast';
import type {AppThunk} from '@store/types';

export type ActionCommand = Decision | 'retry';

function postCommand(actionId: string, command: ActionCommand): AppThunk<Promise<OperatorAction>> {
  const {decideOperatorAction, retryOperatorAction} = api.endpoints;
  return dispatch => {
    if (command === 'retry') {
      return dispatch(retryOperatorAction.initiate({actionId})).unwrap();
    }
    const decisionRequest = {decision: command};
    return dispatch(decideOperatorAction.initiate({actionId, decisionRequest})).unwrap();
  };
}

/** Sends one command at a time. Its response is shown until `cachedAction` is updated. */
export function useActionCommands(cachedAction: OperatorAction) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {haptics} = useDeviceServices();
  const [pendingCommand, setPendingCommand] = useState<ActionCommand | null>(null);
  const [update, setUpdate] = useState<{previous: OperatorAction; next: OperatorAction}>();
  // A second press can arrive before `pendingCommand` has disabled the buttons.
  const isSendingRef = useRef(false);

  async function sendCommand(command: ActionCommand) {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    setPendingCommand(command);
    haptics.playFeedback('selection');
    try {
      const next = await dispatch(postCommand(cachedAction.id, command));
      setUpdate({previous: cachedAction, next});
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      isSendingRef.current = false;
      setPendingCommand(null);
    }
  }

  const action = update?.previous === cachedAction ? update.next : cachedAction;
  return {action, pendingCommand, sendCommand};
}
