import {StyleSheet, View} from 'react-native';

import type {OperatorAction} from '@core/api/generated';
import {getFirstName, selectMemberName} from '@features/conversations';
import {OperatorActionCard} from '@features/operators';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

interface MessageActionCardProps {
  action: OperatorAction;
  replyBody: string;
}

export function MessageActionCard({action, replyBody}: MessageActionCardProps) {
  const requesterName = useAppSelector(state => selectMemberName(state, action.requestedBy));

  return (
    <View style={styles.frame}>
      <OperatorActionCard
        action={action}
        requesterName={getFirstName(requesterName)}
        replyBody={replyBody}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A card also uses the margin that a bubble leaves at the end of its row.
  frame: {alignSelf: 'stretch', marginRight: -SPACING.lg},
});
