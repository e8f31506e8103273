import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {getOrCreateDirectMessage, selectAvailableOperators} from '@features/conversations';
import {OperatorRequestField, PromptChipList, useSendRequest} from '@features/operators';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import {useIsLargeText} from '@shared/hooks/useIsLargeText';
import {useToast} from '@shared/hooks/useToast';

import {StartVoiceButton} from './StartVoiceButton';

/** Sends a request in the user's DM with the command assistant, and opens that DM. */
export function CommandField() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const isLargeText = useIsLargeText();
  const sendRequest = useSendRequest();
  const operator = useAppSelector(selectAvailableOperators).find(
    ({domain}) => domain === 'command',
  );
  const [text, setText] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitRequest(body: string) {
    if (!operator || isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    try {
      const {id: conversationId} = await dispatch(getOrCreateDirectMessage([operator.id]));
      if (sendRequest({target: {conversationId}, parentId: null}, body)) {
        setText(currentText => (currentText === body ? '' : currentText));
        navigation.navigate('Conversation', {conversationId});
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      setIsSubmitting(false);
    }
  }

  if (!operator) {
    return null;
  }
  return (
    <>
      <OperatorRequestField
        label="Ask the command assistant"
        placeholder={isLargeText ? `Ask ${operator.name}` : undefined}
        value={text}
        idleAction={<StartVoiceButton commandOperatorId={operator.id} />}
        isSubmitDisabled={isSubmitting}
        onChangeText={setText}
        onSubmit={() => submitRequest(text)}
      />
      <PromptChipList layout="scroll" prompts={operator.exampleRequests} onSelect={submitRequest} />
    </>
  );
}
