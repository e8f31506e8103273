import {useState} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {
  selectConversation,
  selectConversationTitle,
  selectLoadChannel,
} from '@features/conversations';
import {selectLoad} from '@features/loads';
import {queueMessage} from '@features/outbox';
import type {RootStackParamList} from '@navigation/types';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {selectMessage} from '../state/selectors';
import {useMessageForm} from './useMessageForm';

/** Queues an escalation in the outbox, so that it can be raised offline. */
export function useEscalationForm(params: RootStackParamList['Escalate']) {
  const dispatch = useAppDispatch();
  const {haptics} = useDeviceServices();
  const isLoad = 'loadId' in params;
  const conversation = useAppSelector(state =>
    isLoad
      ? selectLoadChannel(state, params.loadId)
      : selectConversation(state, params.conversationId),
  );
  const sourceBody = useAppSelector(state =>
    isLoad ? undefined : selectMessage(state, params.conversationId, params.messageId)?.body,
  );
  const subject = useAppSelector(state =>
    isLoad
      ? selectLoad(state, params.loadId)?.reference
      : conversation && selectConversationTitle(state, conversation),
  );
  const form = useMessageForm(sourceBody ?? '', 'Discard this escalation?');
  const [assigneeId, setAssigneeId] = useState<string | null>(null);

  function submitForm() {
    const target = isLoad ? {loadId: params.loadId} : {conversationId: params.conversationId};
    const escalation = {assigneeId, sourceMessageId: isLoad ? null : params.messageId};
    const errorCode = dispatch(
      queueMessage({target, parentId: null}, {body: form.text, mentionIds: [], escalation}),
    );
    form.setErrorCode(errorCode);
    if (!errorCode) {
      haptics.playFeedback('impact');
      form.showResult({name: 'Conversation', params: target});
    }
  }

  const code = form.errorCode ?? undefined;
  return {
    subject,
    /** The only possible assignees, or undefined if the whole org can read the escalation. */
    privateMemberIds: conversation?.visibility === 'private' ? conversation.memberIds : undefined,
    reason: form.text,
    setReason: form.changeText,
    reasonError: code === 'body_empty' ? 'Say what’s wrong.' : code && getErrorMessage({code}),
    assigneeId,
    setAssigneeId,
    isSubmitted: form.isSubmitted,
    submitForm,
  };
}
