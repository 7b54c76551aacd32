export interface SoundService {
  /** Makes no sound while the phone is in silent mode. */
  playChime(): void;
}
