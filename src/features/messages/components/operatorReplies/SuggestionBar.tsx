import {ScrollView, StyleSheet} from 'react-native';

import type {Conversation, Message} from '@core/api/generated';
import {selectAvailableOperators, selectPeerOperator} from '@features/conversations';
import {PromptChipList, useSendRequest} from '@features/operators';
import {selectDraft, type Destination} from '@features/outbox';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

interface SuggestionBarProps {
  destination: Destination;
  conversation: Conversation | undefined;
  latestMessage: Message;
}

/** The choices or next requests of an operator's latest reply. It is hidden while the user types. */
export function SuggestionBar({destination, conversation, latestMessage}: SuggestionBarProps) {
  const {authorId, body, suggestions, operatorActions} = latestMessage;
  const sendRequest = useSendRequest();
  const isTyping = useAppSelector(state => selectDraft(state, destination).text !== '');
  const isOperatorReply = useAppSelector(selectAvailableOperators).some(({id}) => id === authorId);
  const peerOperator = useAppSelector(state => selectPeerOperator(state, conversation));
  // Under a question, general examples would look like its possible answers.
  const examples = body.endsWith('?') ? undefined : peerOperator?.exampleRequests;
  const prompts = suggestions.length > 0 ? suggestions : examples;
  // The suggestions of a reply without an action are choices, which must all be in view.
  const hasChoices = suggestions.length > 0 && operatorActions.length === 0;

  if (!isOperatorReply || !prompts || isTyping) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.bar}
      contentContainerStyle={styles.content}>
      <PromptChipList
        layout={hasChoices ? 'wrap' : 'scroll'}
        prompts={prompts}
        onSelect={text => sendRequest(destination, text)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {maxHeight: '35%', flexGrow: 0},
  content: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
