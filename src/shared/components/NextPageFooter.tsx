import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';

interface NextPageFooterProps {
  isLoading: boolean;
  hasError?: boolean;
  onRetry?: () => void;
}

export function NextPageFooter({isLoading, hasError, onRetry}: NextPageFooterProps) {
  const {colors} = useTheme();

  if (isLoading) {
    return (
      <View style={styles.footer}>
        <ActivityIndicator aria-label="Loading more" color={colors.secondaryText} />
      </View>
    );
  }
  if (!hasError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <AppText tone="neutral">Couldn’t load more.</AppText>
      {onRetry && <Button label="Retry" variant="link" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
