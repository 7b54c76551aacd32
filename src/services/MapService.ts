export interface MapService {
  /** Shows `address` in the phone's map app. Rejects if no app can open it. */
  openAddress(address: string): Promise<void>;
}
