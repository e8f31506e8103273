import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {StyleSheet, View} from 'react-native';

import {selectIsOffline} from '@core/realtime/connectionSlice';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

import type {ActionCommand} from '../hooks/useActionCommands';

interface ActionButtonsProps {
  /** Shows Try again in place of Reject and Approve. */
  canRetry: boolean;
  pendingCommand: ActionCommand | null;
  onCommand: (command: ActionCommand) => void;
}

/** Disabled while offline, because a queued approval could run on outdated amounts. */
export function ActionButtons({canRetry, pendingCommand, onCommand}: ActionButtonsProps) {
  const isOffline = useAppSelector(selectIsOffline);

  function getButtonProps(command: ActionCommand) {
    const isBusy = pendingCommand === command;
    return {
      isBusy,
      isDisabled: !isBusy && (isOffline || pendingCommand !== null),
      style: styles.button,
      onPress: () => onCommand(command),
    };
  }

  return (
    <>
      <View style={styles.row}>
        {canRetry ? (
          <Button label="Try again" variant="tinted" icon={RotateCw} {...getButtonProps('retry')} />
        ) : (
          <>
            <Button label="Reject" variant="secondary" {...getButtonProps('rejected')} />
            <Button label="Approve" {...getButtonProps('approved')} />
          </>
        )}
      </View>
      {isOffline && (
        <AppText variant="caption" tone="neutral" style={styles.hint}>
          {`You can ${canRetry ? 'try again' : 'decide'} when you’re back online.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, paddingHorizontal: SPACING.md},
  hint: {textAlign: 'center'},
});
