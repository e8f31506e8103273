import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CARD_PADDING, MAX_OVERLAY_WIDTH} from '../constants/layout';
import {DARK_THEME, LIGHT_THEME, RADIUS, SHADOWS, SPACING} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import type {ToastKind} from '../types/overlays';
import {AppText} from './AppText';

const TOAST_KINDS = {
  success: {icon: CircleCheck, tone: 'success', durationMs: 3000},
  info: {icon: Info, tone: 'info', durationMs: 4000},
  error: {icon: CircleAlert, tone: 'danger', durationMs: 6000},
} as const;

/** The toast sits under the header, where neither the keyboard nor a footer can cover it. */
const TOP_OFFSET = 64;

interface ToastProps {
  message: string;
  kind: ToastKind;
  onExpire: () => void;
}

export function Toast({message, kind, onExpire}: ToastProps) {
  const insets = useSafeAreaInsets();
  const {colors, tones} = useTheme().isDark ? LIGHT_THEME : DARK_THEME;
  const {icon: Icon, tone, durationMs} = TOAST_KINDS[kind];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onExpire, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, message, onExpire]);

  return (
    <View style={[styles.container, {top: insets.top + TOP_OFFSET}]}>
      <View style={[styles.toast, {backgroundColor: colors.card}]}>
        <Icon size={20} color={tones[tone].foreground} />
        <AppText
          role={kind === 'error' ? 'alert' : 'status'}
          style={[styles.message, {color: colors.text}]}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.floating,
  },
  message: {flex: 1},
});
