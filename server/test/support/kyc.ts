import sharp from 'sharp';
import { postSandbox } from './sandbox.js';
import { selectStoredRows } from './storedRows.js';

export const APPLICANT = {
  fullName: '佐々木 翔吾',
  fullNameKana: 'ササキ ショウゴ',
  birthDate: '1990-04-05',
  postalCode: '2310005',
  address: '神奈川県横浜市中区本町1-2-3',
};

export function createImage(width = 320, height = 200) {
  return sharp({
    create: { width, height, channels: 3, background: '#8fa3bf' },
  });
}

export const SAMPLE_JPEG = await createImage().jpeg().toBuffer();

/** Posts a valid identity case to `path`. An `undefined` value in `overrides` omits that part. */
export function postKycForm(api, path: string, overrides = {}) {
  const parts = {
    ...APPLICANT,
    documentType: 'driversLicense',
    idFrontImage: SAMPLE_JPEG,
    idBackImage: SAMPLE_JPEG,
    selfieImage: SAMPLE_JPEG,
    ...overrides,
  };
  const request = api.post(path);
  for (const [name, value] of Object.entries(parts)) {
    if (Buffer.isBuffer(value)) {
      request.attach(name, value, `${name}.jpg`);
    } else if (value !== undefined) {
      request.field(name, value);
    }
  }
  return request;
}

export function approveKycCase(userId: string) {
  return postSandbox('/kyc-decisions', { userId, status: 'approved' });
}

export function rejectKycCase(userId: string, reason = '写真が不鮮明です。') {
  return postSandbox('/kyc-decisions', { userId, status: 'rejected', reason });
}

export async function listPendingPurposes(userId: string) {
  const rows = await selectStoredRows(
    "SELECT purpose FROM kyc_cases WHERE user_id = ? AND status = 'pending'",
    userId
  );
  return rows.map(({ purpose }) => purpose);
}
