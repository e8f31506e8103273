export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): void;
}
