import {selectConversationTitle, useConversation} from '@features/conversations';
import type {RootScreenProps} from '@navigation/types';
import {StackHeader} from '@shared/components/StackHeader';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {ChatScreen} from '../components/ChatScreen';
import {MessagePane} from '../components/MessagePane';

export function ThreadScreen({navigation, route}: RootScreenProps<'Thread'>) {
  const {conversationId, parentId, messageId} = route.params;
  const {conversation, error, refetch} = useConversation(conversationId);
  const subtitle = useAppSelector(
    state => conversation && selectConversationTitle(state, conversation),
  );

  return (
    <ChatScreen
      header={<StackHeader title="Thread" subtitle={subtitle} onBack={navigation.goBack} />}>
      <MessagePane
        key={parentId}
        destination={{target: {conversationId}, parentId}}
        conversation={conversation}
        conversationError={error}
        anchorId={messageId}
        onClearAnchor={() => navigation.setParams({messageId: undefined})}
        onRefetchConversation={refetch}
      />
    </ChatScreen>
  );
}
