import type { Dependencies } from '../../dependencies.js';
import type { Schemas } from '../../types/api.js';
import { getUserCode } from '../presentCodes/service.js';
import { getTransaction } from '../transactions/repository.js';
import { serializeTransaction } from '../transactions/serializer.js';
import { getChargeId } from './repository.js';

/** Takes no lock, because the app polls it while a code is on screen. */
export async function getPresentCodeStatus(
  { pool, clock }: Dependencies,
  userId: string,
  codeId: string
): Promise<Schemas['PresentCodeStatus']> {
  const { status, expiresAt } = await getUserCode(pool, userId, codeId);
  if (status === 'used') {
    const payment = await getTransaction(pool, await getChargeId(pool, codeId));
    return { status, payment: serializeTransaction(payment) };
  }
  const hasExpired = status === 'active' && expiresAt <= clock.now();
  return { status: hasExpired ? 'expired' : status };
}
