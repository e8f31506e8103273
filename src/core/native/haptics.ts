import * as Haptics from 'expo-haptics';

import type {HapticFeedback, HapticsService} from '../device/HapticsService';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  playFeedback(feedback) {
    PLAYERS[feedback]().catch(console.warn);
  },
};
