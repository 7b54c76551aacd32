import type { Queryable } from '../../db/queries.js';
import {
  findDeclaration,
  hasDeclaredForeignPep,
  type Declaration,
} from '../../modules/kyc/declarationRepository.js';
import { findCountryName } from '../../modules/kyc/declarationService.js';
import { toJapanTime } from '../../time.js';

const OCCUPATION_LABELS: Record<Declaration['occupation'], string> = {
  employee: '会社員',
  executive: '会社役員',
  publicServant: '公務員',
  selfEmployed: '自営業',
  partTime: 'パート・アルバイト・派遣',
  homemaker: '主婦・主夫',
  student: '学生',
  notEmployed: '退職・無職',
  other: 'その他',
};

const PURPOSE_LABELS: Record<Declaration['purpose'], string> = {
  livingExpenses: '生活費の支払い',
  personalTransfers: '個人間の送金',
  taxPayments: '納税',
  businessExpenses: '事業費の支払い',
  other: 'その他',
};

/** The `declaration` of `kycDeclaration.eta`. */
export async function loadDeclarationData(
  database: Queryable,
  userId: string
): Promise<{ hasDeclaredForeignPep: boolean; rows: string[][] } | undefined> {
  const declaration = await findDeclaration(database, userId);
  if (!declaration) {
    return undefined;
  }
  const { nationality, residenceExpiryDate, isForeignPep, termsVersion } =
    declaration;
  const acceptedAt = toJapanTime(declaration.declaredAt).format(
    'YYYY/MM/DD HH:mm'
  );
  return {
    hasDeclaredForeignPep: await hasDeclaredForeignPep(database, userId),
    rows: [
      ['職業', OCCUPATION_LABELS[declaration.occupation]],
      ['利用目的', PURPOSE_LABELS[declaration.purpose]],
      ['国籍・地域', findCountryName(nationality) ?? nationality],
      ...(nationality === 'JP'
        ? []
        : [['在留期限', residenceExpiryDate ?? '永住者・特別永住者']]),
      ['外国PEPs', isForeignPep ? '該当する' : '該当しない'],
      ['規約への同意', `版 ${termsVersion}（${acceptedAt}）`],
    ],
  };
}
