import Hash from 'lucide-react-native/icons/hash';
import SearchX from 'lucide-react-native/icons/search-x';

import {OfflineBanner, useCurrentUser} from '@features/auth';
import type {RootScreenProps} from '@navigation/types';
import {Button} from '@shared/components/Button';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {KeyboardAvoidingScreen} from '@shared/components/KeyboardAvoidingScreen';
import {ListFallback} from '@shared/components/ListFallback';
import {SectionedCardList} from '@shared/components/SectionedCardList';

import {PublicChannelRow} from '../components/PublicChannelRow';
import {SearchHeader} from '../components/SearchHeader';
import {usePublicChannels} from '../hooks/usePublicChannels';
import {canCreateChannel} from '../services/channelRules';

const NO_MATCHES_NOTICE = {
  icon: SearchX,
  title: 'No channels match',
  message: 'Check the spelling. Private channels aren’t listed here.',
};
const NO_CHANNELS_NOTICE = {
  icon: Hash,
  title: 'No public channels yet',
  message: 'Channels that anyone can join will be listed here.',
};

export function BrowseChannelsScreen({navigation}: RootScreenProps<'BrowseChannels'>) {
  const list = usePublicChannels();
  const user = useCurrentUser();

  return (
    <KeyboardAvoidingScreen
      header={
        <SearchHeader
          title="Browse channels"
          searchLabel="Search channels"
          query={list.query}
          onQueryChange={list.setQuery}>
          <OfflineBanner message="Reconnect to join a channel." />
        </SearchHeader>
      }>
      <SectionedCardList
        items={list.channels}
        getSectionTitle={({linkType}) => (linkType === 'load' ? 'Load channels' : 'Channels')}
        renderRow={channel => <PublicChannelRow listedChannel={channel} />}
        ListEmptyComponent={
          <ListFallback
            isLoading={list.isLoading}
            errorMessage={list.errorMessage}
            onRetry={list.refetch}>
            <EmptyListNotice {...(list.query ? NO_MATCHES_NOTICE : NO_CHANNELS_NOTICE)}>
              {canCreateChannel(user) && (
                <Button label="Create a channel" onPress={() => navigation.replace('NewChannel')} />
              )}
            </EmptyListNotice>
          </ListFallback>
        }
        nextPage={list.nextPage}
        onRefresh={list.refetch}
      />
    </KeyboardAvoidingScreen>
  );
}
