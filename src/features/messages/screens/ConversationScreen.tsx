import type {RootScreenProps} from '@navigation/types';
import {StackHeader} from '@shared/components/StackHeader';

import {ChatScreen} from '../components/ChatScreen';
import {ConversationHeader} from '../components/ConversationHeader';
import {MessagePane} from '../components/MessagePane';
import {useConversationScreen} from '../hooks/useConversationScreen';

export function ConversationScreen({navigation, route}: RootScreenProps<'Conversation'>) {
  const {params} = route;
  const {conversation, destination, error, refetch} = useConversationScreen({navigation, route});
  const header = conversation ? (
    <ConversationHeader conversation={conversation} />
  ) : (
    <StackHeader
      title={'loadId' in params ? 'Load channel' : 'Conversation'}
      onBack={navigation.goBack}
    />
  );

  return (
    <ChatScreen header={header}>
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
