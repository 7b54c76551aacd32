import type {
  BiometricResult,
  BiometricService,
} from '../../src/services/BiometricService';
import type { KeyValueStore } from '../../src/services/KeyValueStore';

const SECRET_KEY = 'biometricSecret';

export type FakeSensorState = BiometricResult['status'] | 'unsupported';

/** A sensor whose every check ends as `sensorState` says. */
export class FakeBiometricService implements BiometricService {
  constructor(
    private readonly keychain: KeyValueStore,
    public sensorState: FakeSensorState = 'verified'
  ) {}

  async isSupported(): Promise<boolean> {
    return this.sensorState !== 'unsupported';
  }

  async saveSecret(secret: string): Promise<boolean> {
    await this.keychain.setItem(SECRET_KEY, secret);
    return true;
  }

  async readSecret(): Promise<BiometricResult> {
    const secret = await this.keychain.getItem(SECRET_KEY);
    if (secret && this.sensorState === 'verified') {
      return { status: 'verified', secret };
    }
    return {
      status: this.sensorState === 'cancelled' ? 'cancelled' : 'unavailable',
    };
  }

  deleteSecret(): Promise<void> {
    return this.keychain.removeItem(SECRET_KEY);
  }
}
