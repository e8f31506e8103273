import {OfflineBanner} from '@features/auth';
import type {RootScreenProps} from '@navigation/types';
import {Screen} from '@shared/components/Screen';
import {StackHeader} from '@shared/components/StackHeader';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {ConversationFallbackScreen} from '../components/ConversationFallbackScreen';
import {MemberList} from '../components/MemberList';
import {useConversation} from '../hooks/useConversation';
import {selectConversationTitle} from '../state/labelSelectors';

export function MembersScreen({navigation, route}: RootScreenProps<'Members'>) {
  const {conversation, error, refetch} = useConversation(route.params.conversationId);
  const subtitle = useAppSelector(
    state => conversation && selectConversationTitle(state, conversation),
  );

  if (!conversation) {
    return <ConversationFallbackScreen title="Details" error={error} onRetry={refetch} />;
  }
  return (
    <Screen header={<StackHeader title="Details" subtitle={subtitle} onBack={navigation.goBack} />}>
      <OfflineBanner message="Reconnect to make changes." />
      <MemberList conversation={conversation} onRefresh={refetch} />
    </Screen>
  );
}
