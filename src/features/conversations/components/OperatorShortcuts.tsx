import {Pressable, StyleSheet} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {ListRow} from '@shared/components/ListRow';
import {OPACITY, SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useIsLargeText} from '@shared/hooks/useIsLargeText';

import {useOpenDirectMessage} from '../hooks/useOpenDirectMessage';
import {selectAvailableOperators} from '../state/directorySlice';
import {MemberAvatar} from './MemberAvatar';

export function OperatorShortcuts() {
  const operators = useAppSelector(selectAvailableOperators);
  const {openDirectMessage, isOpening} = useOpenDirectMessage();
  const minWidth = useIsLargeText() ? '49%' : '24%';

  if (operators.length === 0) {
    return null;
  }
  if (operators.length === 1) {
    const [{id, name}] = operators;
    return (
      <Card style={styles.rowCard}>
        <ListRow
          label={`Message the ${name} operator`}
          title={`Ask ${name}`}
          subtitle="AI operator"
          leading={<MemberAvatar memberId={id} />}
          hasChevron
          isDisabled={isOpening}
          onPress={() => openDirectMessage([id])}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {operators.map(({id, name}) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Message the ${name} operator`}
          disabled={isOpening}
          onPress={() => openDirectMessage([id])}
          style={({pressed}) => [
            styles.shortcut,
            {minWidth},
            (pressed || isOpening) && styles.pressed,
          ]}>
          <MemberAvatar memberId={id} size={44} />
          <AppText variant="pill" style={styles.name}>
            {name}
          </AppText>
        </Pressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginBottom: SPACING.md,
    padding: SPACING.xs,
  },
  rowCard: {marginBottom: SPACING.md, padding: 0, overflow: 'hidden'},
  shortcut: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  name: {fontWeight: '500'},
  pressed: {opacity: OPACITY.pressed},
});
