import type { Session, SessionState } from '../stores/sessionStore';

export type Stage = Session['step'] | 'signedOut' | 'offerBiometrics';

export function selectStage({ session, enrollmentPin }: SessionState): Stage {
  return enrollmentPin ? 'offerBiometrics' : (session?.step ?? 'signedOut');
}
