import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';

import {SHADOWS, SPACING} from '../constants/theme';
import {IconButton} from './IconButton';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

interface FloatingActionButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function FloatingActionButton(props: FloatingActionButtonProps) {
  return <IconButton {...props} variant="primary" size={BUTTON_SIZE} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    boxShadow: SHADOWS.floating,
  },
});
