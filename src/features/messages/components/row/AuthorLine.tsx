import {StyleSheet, View} from 'react-native';

import type {Message} from '@core/api/generated';
import {selectMemberName} from '@features/conversations';
import {AppText} from '@shared/components/AppText';
import {StatusPill} from '@shared/components/StatusPill';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {formatClockTime} from '@shared/utils/time';

interface AuthorLineProps {
  message: Message;
}

export function AuthorLine({message}: AuthorLineProps) {
  const name = useAppSelector(state => selectMemberName(state, message.authorId));
  const isCustomer = message.authorKind === 'customer';

  return (
    <View style={styles.line}>
      <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
        {isCustomer ? message.email?.customerName : name}
      </AppText>
      {message.authorKind === 'operator' && <StatusPill label="AI" tone="operator" />}
      <AppText variant="caption" tone="neutral">
        {formatClockTime(message.createdAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  name: {flexShrink: 1},
});
