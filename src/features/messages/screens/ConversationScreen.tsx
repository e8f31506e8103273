import {LoadStatusBar, selectLoad, selectTargetLoadId} from '@features/loads';
import type {RootScreenProps} from '@navigation/types';
import {StackHeader} from '@shared/components/StackHeader';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {ChatScreen} from '../components/ChatScreen';
import {ConversationHeader} from '../components/ConversationHeader';
import {MessagePane} from '../components/MessagePane';
import {useConversationScreen} from '../hooks/useConversationScreen';

export function ConversationScreen({navigation, route}: RootScreenProps<'Conversation'>) {
  const {params} = route;
  const {conversation, destination, error, refetch} = useConversationScreen({navigation, route});
  const loadId = useAppSelector(state => selectTargetLoadId(state, destination.target));
  const reference = useAppSelector(state => selectLoad(state, loadId)?.reference);
  const header = conversation ? (
    <ConversationHeader conversation={conversation} />
  ) : (
    <StackHeader
      title={'loadId' in params ? (reference ?? 'Load channel') : 'Conversation'}
      onBack={navigation.goBack}
    />
  );

  return (
    <ChatScreen header={header}>
      {loadId && <LoadStatusBar loadId={loadId} />}
      <MessagePane
        key={'loadId' in params ? params.loadId : params.conversationId}
        destination={destination}
        conversation={conversation}
        conversationError={error}
        anchorId={params.messageId}
        onClearAnchor={() => navigation.setParams({messageId: undefined})}
        onRefetchConversation={refetch}
      />
    </ChatScreen>
  );
}
