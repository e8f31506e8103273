import {selectConversation, selectConversationTitle} from '@features/conversations';
import type {RootScreenProps} from '@navigation/types';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {SearchView} from '../components/SearchView';

export function ConversationSearchScreen({
  navigation,
  route,
}: RootScreenProps<'ConversationSearch'>) {
  const {conversationId} = route.params;
  const title = useAppSelector(state => {
    const conversation = selectConversation(state, conversationId);
    return conversation ? selectConversationTitle(state, conversation) : 'this conversation';
  });

  return (
    <SearchView
      initialFilters={[{name: 'in', value: conversationId, label: title}]}
      autoFocus
      onBack={navigation.goBack}
    />
  );
}
