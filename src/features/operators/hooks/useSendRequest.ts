import {getErrorMessage} from '@core/api/errorMessages';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {queueMessage, type Destination} from '@features/outbox';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useToast} from '@shared/hooks/useToast';

/** Returns a function that queues `body` and returns whether the outbox accepted it. */
export function useSendRequest() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {haptics} = useDeviceServices();

  return function sendRequest(destination: Destination, body: string): boolean {
    // The server resolves a mention that is written in `body`.
    const errorCode = dispatch(queueMessage(destination, {body, mentionIds: []}));
    haptics.playFeedback(errorCode ? 'error' : 'selection');
    if (errorCode) {
      showToast(getErrorMessage({code: errorCode}), 'error');
    }
    return errorCode === null;
  };
}
