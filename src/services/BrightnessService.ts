/** Both calls are idempotent and take effect in the order in which they are made. */
export interface BrightnessService {
  maximizeBrightness(): void;
  restoreBrightness(): void;
}
