import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {SPACING} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

interface FieldErrorProps {
  message: string;
}

export function FieldError({message}: FieldErrorProps) {
  const {tones} = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row}>
      <CircleAlert size={14} color={tones.danger.foreground} />
      <AppText role="alert" variant="caption" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs},
  message: {flex: 1},
});
