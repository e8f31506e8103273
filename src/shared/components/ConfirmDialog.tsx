import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';

import {RADIUS, SHADOWS, SPACING} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import type {ConfirmOptions} from '../types/overlays';
import {AppText} from './AppText';
import {Button} from './Button';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const handleCancel = () => onAnswer(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleCancel}>
      <View style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          style={StyleSheet.absoluteFill}
          onPress={handleCancel}
        />
        <View accessibilityViewIsModal onAccessibilityEscape={handleCancel} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? <AppText tone="neutral">{message}</AppText> : null}
          </ScrollView>
          <View style={styles.buttons}>
            {cancelLabel !== null && (
              <Button
                label={cancelLabel}
                variant="secondary"
                style={styles.button}
                onPress={handleCancel}
              />
            )}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'dangerFilled' : 'primary'}
              style={styles.button}
              onPress={() => onAnswer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADIUS.largeCard,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
  texts: {gap: SPACING.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
}));
