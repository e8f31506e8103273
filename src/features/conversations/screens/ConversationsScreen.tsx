import MessagesSquare from 'lucide-react-native/icons/messages-square';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '@core/api/errorMessages';
import {OfflineBanner} from '@features/auth';
import {Chip} from '@shared/components/Chip';
import {ChipRow} from '@shared/components/ChipRow';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ErrorNotice} from '@shared/components/ErrorNotice';
import {FLOATING_BUTTON_CLEARANCE} from '@shared/components/FloatingActionButton';
import {ListSkeleton} from '@shared/components/ListSkeleton';
import {Screen} from '@shared/components/Screen';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {SectionedCardList} from '@shared/components/SectionedCardList';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {ConversationRow} from '../components/ConversationRow';
import {FailedSendBanner} from '../components/FailedSendBanner';
import {NewConversationButton} from '../components/NewConversationButton';
import {NoConversationsNotice} from '../components/NoConversationsNotice';
import {OperatorShortcuts} from '../components/OperatorShortcuts';
import {CONVERSATION_FILTERS, useConversationList} from '../hooks/useConversationList';

export function ConversationsScreen() {
  const {conversations, hasConversations, isLoaded, error, filter, setFilter, refresh} =
    useConversationList();
  const now = useCurrentTime();
  const banner = (
    <>
      <OfflineBanner message="Showing saved conversations." />
      <FailedSendBanner />
    </>
  );

  if (!isLoaded && !hasConversations) {
    return (
      <ScrollScreen header={banner}>
        {error ? (
          <ErrorNotice
            title="Couldn’t load conversations"
            message={getErrorMessage(error)}
            onRetry={refresh}
          />
        ) : (
          <ListSkeleton />
        )}
      </ScrollScreen>
    );
  }
  if (!hasConversations) {
    return (
      <ScrollScreen header={banner} onRefresh={refresh}>
        <NoConversationsNotice />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={banner}>
      <ChipRow label="Filter conversations">
        {CONVERSATION_FILTERS.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <SectionedCardList
        key={filter.label}
        items={conversations}
        getSectionTitle={conversation => (conversation.archived ? 'Archived' : '')}
        renderRow={conversation => <ConversationRow conversation={conversation} now={now} />}
        ListHeaderComponent={OperatorShortcuts}
        ListEmptyComponent={
          filter.emptyNotice && <EmptyListNotice icon={MessagesSquare} {...filter.emptyNotice} />
        }
        ListFooterComponent={<View style={styles.buttonClearance} />}
        onRefresh={refresh}
      />
      <NewConversationButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttonClearance: {height: FLOATING_BUTTON_CLEARANCE},
});
