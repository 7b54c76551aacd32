export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface HapticService {
  playFeedback(feedback: HapticFeedback): void;
}
