import {OfflineBanner} from '@features/auth';
import type {RootScreenProps} from '@navigation/types';
import {Screen} from '@shared/components/Screen';
import {StackHeader} from '@shared/components/StackHeader';

import {ConversationFallbackScreen} from '../components/ConversationFallbackScreen';
import {MemberList} from '../components/MemberList';
import {useConversation} from '../hooks/useConversation';

export function MembersScreen({navigation, route}: RootScreenProps<'Members'>) {
  const {conversation, error, refetch} = useConversation(route.params.conversationId);

  if (!conversation) {
    return <ConversationFallbackScreen title="Members" error={error} onRetry={refetch} />;
  }
  return (
    <Screen header={<StackHeader title="Members" onBack={navigation.goBack} />}>
      <OfflineBanner message="Reconnect to make changes." />
      <MemberList conversation={conversation} onRefresh={refetch} />
    </Screen>
  );
}
