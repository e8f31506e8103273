import {useState} from 'react';

import {getErrorCode, getErrorMessage} from '@core/api/errorMessages';
import {useAnswerCustomerMutation} from '@core/api/generated';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {validateBody} from '@features/outbox';
import type {RootStackParamList} from '@navigation/types';

import {useCachedMessage} from './useCachedMessage';
import {useMessageForm} from './useMessageForm';

export function useEmailAnswerForm({conversationId, messageId}: RootStackParamList['EmailAnswer']) {
  const {crypto} = useDeviceServices();
  const reply = useCachedMessage(conversationId, messageId);
  const form = useMessageForm('', 'Discard this email?');
  // One id for every attempt, so that a retry after a lost response sends no second email.
  const [clientId] = useState(() => crypto.createUuid());
  const [answerCustomer, {isLoading}] = useAnswerCustomerMutation();

  async function submitForm() {
    const errorCode = validateBody(form.text);
    form.setErrorCode(errorCode);
    if (errorCode) {
      return;
    }
    const emailAnswerRequest = {clientId, body: form.text};
    const {error} = await answerCustomer({messageId, emailAnswerRequest});
    if (error) {
      form.setErrorCode(getErrorCode(error));
    } else {
      form.showResult({name: 'Thread', params: {conversationId, parentId: messageId}});
    }
  }

  return {
    reply,
    body: form.text,
    setBody: form.changeText,
    errorMessage: form.errorCode ? getErrorMessage({code: form.errorCode}) : undefined,
    isSending: isLoading || form.isSubmitted,
    submitForm,
  };
}
