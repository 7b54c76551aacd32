import type { PermissionStatus } from '../../src/services/types';

/** A permission whose prompt always gives `status`. */
export class FakePermission {
  constructor(public status: PermissionStatus = 'granted') {}

  async getPermission(): Promise<PermissionStatus> {
    return this.status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return this.status;
  }
}
