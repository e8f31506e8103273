import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mic from 'lucide-react-native/icons/mic';
import Users from 'lucide-react-native/icons/users';

import type {Conversation} from '@core/api/generated';
import {
  selectConversationSubtitle,
  selectConversationTitle,
  selectPeerOperator,
} from '@features/conversations';
import {IconButton} from '@shared/components/IconButton';
import {StackHeader} from '@shared/components/StackHeader';
import {useAppSelector} from '@shared/hooks/useAppStore';

interface ConversationHeaderProps {
  conversation: Conversation;
}

export function ConversationHeader({conversation}: ConversationHeaderProps) {
  const navigation = useNavigation();
  const title = useAppSelector(state => selectConversationTitle(state, conversation));
  const subtitle = useAppSelector(state => selectConversationSubtitle(state, conversation));
  const operator = useAppSelector(state => selectPeerOperator(state, conversation));
  const params = {conversationId: conversation.id};
  const openDetails = () => navigation.navigate('Members', params);

  return (
    <StackHeader
      title={title}
      subtitle={subtitle}
      onTitlePress={openDetails}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon={conversation.notifyLevel === 'muted' ? BellOff : Bell}
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings', params)}
          />
          <IconButton icon={Users} label="Members" onPress={openDetails} />
          {operator?.domain === 'command' && (
            <IconButton
              icon={Mic}
              label="Start voice"
              variant="tinted"
              onPress={() => navigation.navigate('Voice', params)}
            />
          )}
        </>
      }
    />
  );
}
