import sharp from 'sharp';
import { z } from 'zod';
import type { Session } from '../../src/modules/auth/sessionRepository.js';
import { parseDeclaration } from '../../src/modules/kyc/declarationService.js';
import { decideKycCase } from '../../src/modules/kyc/reviewService.js';
import { submitSignUpCase } from '../../src/modules/kyc/signUpService.js';
import { getImageKinds } from '../../src/modules/kyc/submission.js';
import type { Schemas } from '../../src/types/api.js';
import type { Sandbox } from '../sandbox/context.js';
import { SAMPLE_REJECT_REASON } from '../sandbox/reviewer.js';

export const SAMPLE_APPLICANT: Schemas['Applicant'] = {
  fullName: '山田 太郎',
  fullNameKana: 'ヤマダ タロウ',
  birthDate: '1990-04-05',
  postalCode: '2310005',
  address: '神奈川県横浜市中区本町1-2-3',
};

const SAMPLE_DECLARATION: Schemas['Declaration'] = {
  occupation: 'employee',
  purpose: 'livingExpenses',
  nationality: 'JP',
  isForeignPep: false,
};

export const testIdentitySchema = z
  .object({
    kycStatus: z.enum(['none', 'pending', 'approved', 'rejected']),
    fullName: z.string(),
    fullNameKana: z.string(),
    hasDeclaration: z.boolean(),
  })
  .partial();

const placeholderJpeg = await sharp({
  create: { width: 320, height: 200, channels: 3, background: '#8fa3bf' },
})
  .jpeg()
  .toBuffer();

/** Submits photos, and decides them as `kycStatus` says. */
export async function seedIdentity(
  { dependencies, state }: Sandbox,
  session: Session,
  {
    kycStatus = 'approved',
    fullName = SAMPLE_APPLICANT.fullName,
    fullNameKana = SAMPLE_APPLICANT.fullNameKana,
    hasDeclaration = true,
  }: z.infer<typeof testIdentitySchema>
): Promise<void> {
  if (kycStatus === 'none') {
    return;
  }
  const kycCase = await submitSignUpCase(dependencies, session, {
    submission: {
      applicant: { ...SAMPLE_APPLICANT, fullName, fullNameKana },
      documentType: 'driversLicense',
      images: getImageKinds('driversLicense').map((kind) => ({
        kind,
        jpeg: placeholderJpeg,
      })),
    },
    declaration: hasDeclaration
      ? parseDeclaration(dependencies, SAMPLE_DECLARATION)
      : undefined,
  });
  if (kycStatus === 'pending') {
    state.manuallyReviewedUsers.set(session.userId, true);
  } else {
    await decideKycCase(dependencies, kycCase.id, {
      status: kycStatus,
      reason: SAMPLE_REJECT_REASON,
    });
  }
}
