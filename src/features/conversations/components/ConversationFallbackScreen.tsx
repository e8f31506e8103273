import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import type {ApiError} from '@core/api/ApiError';
import {getErrorMessage} from '@core/api/errorMessages';
import {Button} from '@shared/components/Button';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ErrorNotice} from '@shared/components/ErrorNotice';
import {ListSkeleton} from '@shared/components/ListSkeleton';
import {ScrollScreen} from '@shared/components/ScrollScreen';
import {StackHeader} from '@shared/components/StackHeader';

interface ConversationFallbackScreenProps {
  title: string;
  error?: ApiError;
  onRetry: () => void;
}

/** Replaces a screen whose conversation is loading, failed to load or is no longer readable. */
export function ConversationFallbackScreen({
  title,
  error,
  onRetry,
}: ConversationFallbackScreenProps) {
  const navigation = useNavigation();

  function renderContent() {
    if (!error) {
      return <ListSkeleton rowCount={3} />;
    }
    if (error.code !== 'not_found') {
      return <ErrorNotice message={getErrorMessage(error)} onRetry={onRetry} />;
    }
    return (
      <EmptyListNotice
        icon={Lock}
        title="Conversation unavailable"
        message={getErrorMessage(error)}>
        <Button
          label="Back to conversations"
          onPress={() => navigation.navigate('Tabs', {screen: 'Conversations'}, {pop: true})}
        />
      </EmptyListNotice>
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={title} onBack={navigation.goBack} />}>
      {renderContent()}
    </ScrollScreen>
  );
}
