import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../../api/client';
import { getRefusalCode } from '../../../api/errors';
import { invalidateQueryKeys } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import { createKycFormData, type KycDraft } from '../utils/kycDraft';

type CardProof = Schemas['CardProof'];

/** Takes the card's proof, or undefined to submit the draft's photos. */
export type KycSubmission = UseMutationResult<
  void,
  Error,
  CardProof | undefined
>;

const IDENTITY_QUERY_KEYS = [
  queryKeys.user,
  queryKeys.kycCase,
  queryKeys.pinReset,
  queryKeys.profile,
  queryKeys.deviceVerification,
];

function submitPhotos(api: ApiClient, draft: KycDraft): Promise<unknown> {
  // openapi-fetch sends FormData as it is, but the generated type describes its fields.
  const body = createKycFormData(
    draft
  ) as unknown as Schemas['ProfileSubmission'];
  // An earlier submission of this form may have arrived although its response did not.
  const params = { query: { replacesPendingCase: true } };
  switch (draft.purpose) {
    case 'signUp':
      return api.POST('/kyc', { body, params });
    case 'pinReset':
      return api.POST('/auth/pin-reset', { body, params });
    default:
      return api.POST('/me/profile/cases', { body });
  }
}

function submitCardProof(
  api: ApiClient,
  { purpose, applicant: { fullNameKana }, declaration, pin }: KycDraft,
  proof: CardProof
): Promise<unknown> {
  if (purpose === 'signUp' && declaration) {
    const body = { ...proof, fullNameKana, declaration };
    return api.POST('/kyc/card-verifications', { body });
  }
  if (purpose === 'profileChange' && pin) {
    const body = { ...proof, fullNameKana, pin };
    return api.POST('/me/profile/card-verifications', { body });
  }
  return purpose === 'pinReset'
    ? api.POST('/auth/pin-reset/card-verifications', { body: proof })
    : api.POST('/me/device-verification', { body: proof });
}

export function useKycSubmission(draft: KycDraft): KycSubmission {
  const { api, uploadApi, queryClient } = useRuntime();

  function refetchIdentity(): Promise<unknown> {
    return invalidateQueryKeys(queryClient, IDENTITY_QUERY_KEYS);
  }

  async function submitDraft(proof: CardProof | undefined): Promise<void> {
    await (proof
      ? submitCardProof(api, draft, proof)
      : submitPhotos(uploadApi, draft));
  }

  return useMutation({
    mutationFn: submitDraft,
    onSuccess: refetchIdentity,
    onError: (error) =>
      getRefusalCode(error) === 'KYC_ALREADY_SUBMITTED' && refetchIdentity(),
  });
}
