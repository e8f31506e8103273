import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {getErrorMessage} from '@core/api/errorMessages';
import {selectIsOffline} from '@core/realtime/connectionSlice';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ErrorNotice} from '@shared/components/ErrorNotice';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {useMessageActions} from '../../hooks/useMessageActions';
import {MessageListSkeleton} from './MessageListSkeleton';

interface ListPlaceholderProps {
  /** Replaces the notice of a loaded, empty list. */
  introduction: ReactElement | null;
  isLoaded: boolean;
  isUnavailable: boolean;
  error: unknown;
  onRetry: () => void;
}

/** Takes the place of a list that has no rows. */
export function ListPlaceholder(props: ListPlaceholderProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <PlaceholderContent {...props} />
    </ScrollView>
  );
}

function PlaceholderContent({
  introduction,
  isLoaded,
  isUnavailable,
  error,
  onRetry,
}: ListPlaceholderProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const {isReadOnly} = useMessageActions();

  if (isUnavailable) {
    return (
      <EmptyListNotice
        icon={Lock}
        tone="neutral"
        title="No longer available"
        message="You don’t have access to this conversation. Ask one of its members to add you."
      />
    );
  }
  if (isLoaded && introduction) {
    return introduction;
  }
  if (isLoaded) {
    return (
      <EmptyListNotice
        icon={MessagesSquare}
        title="No messages yet"
        message={
          isReadOnly
            ? undefined
            : 'Write the first one. Type @ to bring in a teammate or an operator.'
        }
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyListNotice
        icon={CloudOff}
        tone="neutral"
        title="Not on this phone yet"
        message="These messages load when you’re back online. You can still write one now."
      />
    );
  }
  if (error) {
    return (
      <ErrorNotice
        title="Couldn’t load messages"
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    );
  }
  return <MessageListSkeleton />;
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
