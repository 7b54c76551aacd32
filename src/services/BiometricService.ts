export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/** `unavailable` means that the secret is missing or invalidated, or that the sensor is locked out. */
export type BiometricResult =
  | { status: 'verified'; secret: string }
  | { status: 'cancelled' }
  | { status: 'unavailable' };

/** Stores one secret that can be read only after a biometric check. */
export interface BiometricService {
  isSupported(): Promise<boolean>;
  /** Resolves to false if the user cancels the prompt that Android shows. */
  saveSecret(secret: string, prompt: BiometricPrompt): Promise<boolean>;
  /** Never rejects. */
  readSecret(prompt: BiometricPrompt): Promise<BiometricResult>;
  deleteSecret(): Promise<void>;
}
