import { useMountEffect } from '../hooks/useMountEffect';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { useRuntime } from '../hooks/useRuntime';

/** Opens the result of a submission that a restart interrupted, or Identity Verification after a sign-up. */
export function useLaunchRoute(): void {
  const { sessionStore, submissionStore } = useRuntime();
  const navigation = useRootNavigation();

  useMountEffect(() => {
    const [submission] = submissionStore.getState().submissions;
    if (submission) {
      navigation.navigate('SubmissionResult', { submission });
    } else if (sessionStore.getState().shouldOpenKyc) {
      sessionStore.setState({ shouldOpenKyc: false });
      navigation.navigate('KycStatus');
    }
  });
}
