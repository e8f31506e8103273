import {useNavigation} from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

import {useListConversationsQuery} from '@core/api/generated';
import {useCurrentOrg, useCurrentUser} from '@features/auth';
import {Button} from '@shared/components/Button';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ListSkeleton} from '@shared/components/ListSkeleton';

import {canCreateChannel} from '../services/channelRules';

const NOTICE_PROPS = {icon: MessagesSquare, title: 'No conversations yet'};

/** The next step depends on whether the org has channels and whether the user may create one. */
export function NoConversationsNotice() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const org = useCurrentOrg();
  const {data: publicChannels, isLoading} = useListConversationsQuery({scope: 'public', limit: 1});
  const messageButtonProps = {
    label: 'Send a direct message',
    onPress: () => navigation.navigate('NewDirectMessage'),
  };

  if (isLoading) {
    return <ListSkeleton />;
  }
  if (publicChannels?.items.length) {
    return (
      <EmptyListNotice
        {...NOTICE_PROPS}
        message={`Join the channels where ${org.name} is already talking.`}>
        <Button label="Browse channels" onPress={() => navigation.navigate('BrowseChannels')} />
        <Button {...messageButtonProps} variant="link" />
      </EmptyListNotice>
    );
  }
  if (canCreateChannel(user)) {
    return (
      <EmptyListNotice
        {...NOTICE_PROPS}
        message="Channels keep a team, customer, lane or load in one place.">
        <Button
          label="Create your first channel"
          onPress={() => navigation.navigate('NewChannel')}
        />
        <Button {...messageButtonProps} variant="link" />
      </EmptyListNotice>
    );
  }
  return (
    <EmptyListNotice
      {...NOTICE_PROPS}
      message="Messages from dispatch and the channels for your loads will show up here.">
      <Button {...messageButtonProps} />
    </EmptyListNotice>
  );
}
