import type { BrightnessService } from '../../src/services/BrightnessService';

export class FakeBrightnessService implements BrightnessService {
  isMaximized = false;

  maximizeBrightness(): void {
    this.isMaximized = true;
  }

  restoreBrightness(): void {
    this.isMaximized = false;
  }
}
