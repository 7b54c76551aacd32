import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getRefusalCode } from '../../../api/errors';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import type { RootParamList } from '../../../types/navigation';
import { createKycFormData, type KycDraft } from '../utils/kycDraft';

export function useKycSubmission(
  purpose: RootParamList['KycForm']['purpose']
): UseMutationResult<void, Error, KycDraft> {
  const { uploadApi, queryClient } = useRuntime();

  async function submitDraft(draft: KycDraft): Promise<void> {
    // openapi-fetch sends FormData as it is, but the generated type describes its fields.
    const body = createKycFormData(
      draft
    ) as unknown as Schemas['KycSubmission'];
    try {
      await uploadApi.POST(purpose === 'signUp' ? '/kyc' : '/auth/pin-reset', {
        body,
      });
    } catch (error) {
      // This refusal means that an earlier attempt arrived although its response did not.
      if (getRefusalCode(error) !== 'KYC_ALREADY_SUBMITTED') {
        throw error;
      }
    }
    await Promise.all(
      [queryKeys.user, queryKeys.kycCase, queryKeys.pinReset].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey })
      )
    );
  }

  return useMutation({ mutationFn: submitDraft });
}
