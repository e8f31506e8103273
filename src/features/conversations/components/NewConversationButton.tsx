import {useNavigation} from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Hash from 'lucide-react-native/icons/hash';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquarePen from 'lucide-react-native/icons/square-pen';

import {useCurrentUser} from '@features/auth';
import {FloatingActionButton} from '@shared/components/FloatingActionButton';
import {useOptionMenu} from '@shared/hooks/useOptionMenu';
import type {MenuOption} from '@shared/types/overlays';

import {canCreateChannel} from '../services/channelRules';

export function NewConversationButton() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const showMenu = useOptionMenu();

  const messageOption: MenuOption = {
    label: 'New message',
    description: 'To teammates or an AI operator',
    icon: MessageSquare,
    onPress: () => navigation.navigate('NewDirectMessage'),
  };
  const channelOption: MenuOption = {
    label: 'New channel',
    description: 'For a team, customer, lane or load',
    icon: Hash,
    onPress: () => navigation.navigate('NewChannel'),
  };
  const browseOption: MenuOption = {
    label: 'Browse channels',
    description: 'Find and join public channels',
    icon: Compass,
    onPress: () => navigation.navigate('BrowseChannels'),
  };
  const options = canCreateChannel(user)
    ? [messageOption, channelOption, browseOption]
    : [messageOption, browseOption];

  return (
    <FloatingActionButton
      icon={SquarePen}
      label="New conversation"
      onPress={() => showMenu({options})}
    />
  );
}
