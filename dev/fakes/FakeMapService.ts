import type { MapService } from '../../src/services/MapService';

export class FakeMapService implements MapService {
  readonly openedAddresses: string[] = [];
  isInstalled = true;

  async openAddress(address: string): Promise<void> {
    if (!this.isInstalled) {
      throw new Error('No installed app opens an address');
    }
    this.openedAddresses.push(address);
  }
}
