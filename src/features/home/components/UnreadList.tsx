import {useNavigation} from '@react-navigation/native';

import type {Conversation} from '@core/api/generated';
import {ConversationRow} from '@features/conversations';
import {RowGroup} from '@shared/components/RowGroup';
import {SectionLabel} from '@shared/components/SectionLabel';

const MAX_ROW_COUNT = 8;

interface UnreadListProps {
  conversations: Conversation[];
  now: number;
}

export function UnreadList({conversations, now}: UnreadListProps) {
  const navigation = useNavigation();

  if (conversations.length === 0) {
    return null;
  }
  const action = {
    label: `See all ${conversations.length}`,
    onPress: () => navigation.navigate('Tabs', {screen: 'Conversations'}),
  };
  return (
    <>
      <SectionLabel
        title="Unread"
        action={conversations.length > MAX_ROW_COUNT ? action : undefined}
      />
      <RowGroup>
        {conversations.slice(0, MAX_ROW_COUNT).map(conversation => (
          <ConversationRow key={conversation.id} conversation={conversation} now={now} />
        ))}
      </RowGroup>
    </>
  );
}
