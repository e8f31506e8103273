import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {useGetEmailBodyQuery} from '@core/api/generated';
import type {RootScreenProps} from '@navigation/types';
import {AppText} from '@shared/components/AppText';
import {NextPageFooter} from '@shared/components/NextPageFooter';
import {Screen} from '@shared/components/Screen';
import {StackHeader} from '@shared/components/StackHeader';
import {SPACING} from '@shared/constants/theme';
import {useContentPadding} from '@shared/hooks/useContentPadding';

import {useCachedMessage} from '../hooks/useCachedMessage';

/** A whole email. Each line is a list row, because iOS cannot draw a very tall text view. */
export function CustomerEmailScreen({navigation, route}: RootScreenProps<'CustomerEmail'>) {
  const {conversationId, messageId} = route.params;
  const message = useCachedMessage(conversationId, messageId);
  const email = message?.email;
  const query = useGetEmailBodyQuery({messageId}, {skip: !email?.truncated});
  const body = query.data?.body ?? message?.body;
  const lines = useMemo(() => body?.split('\n'), [body]);
  const contentPadding = useContentPadding();

  return (
    <Screen
      background="card"
      header={
        <StackHeader
          title={email?.customerName ?? 'Email'}
          subtitle={email?.address}
          onBack={navigation.goBack}
        />
      }>
      <FlashList
        tabIndex={0}
        data={lines}
        renderItem={({item}) => (
          <AppText variant="message" selectable>
            {item || ' '}
          </AppText>
        )}
        ListHeaderComponent={
          <AppText role="heading" variant="title" style={styles.subject}>
            {email?.subject || 'No subject'}
          </AppText>
        }
        ListFooterComponent={
          <NextPageFooter
            isLoading={query.isFetching}
            hasError={query.isError}
            onRetry={query.refetch}
          />
        }
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: {paddingVertical: SPACING.lg},
});
