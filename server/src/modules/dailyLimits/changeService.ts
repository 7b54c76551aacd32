import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { recordActivity } from '../activities/repository.js';
import { runWithCredential } from '../auth/credentialService.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { insertEvent } from '../events/repository.js';
import { enqueueSms } from '../sms/service.js';
import { saveDailyLimit } from './repository.js';
import {
  createUnscheduledLimit,
  getCurrentLimit,
  getDailyLimits,
  LIMIT_TYPES,
} from './service.js';

const RAISE_DELAY_MS = DAY_MS;

const INPUT_FIELDS = {
  payment: 'dailyPaymentLimitYen',
  transfer: 'dailyTransferLimitYen',
} as const;

interface LimitChange {
  limitType: Schemas['LimitType'];
  limitYen: number | null;
}

async function scheduleRaise(
  connection: Connection,
  user: User,
  {
    limitType,
    limitYen,
    currentYen,
  }: LimitChange & { currentYen: number | null },
  now: Date
): Promise<void> {
  const userId = user.id;
  const type = 'limitRaiseScheduled';
  await saveDailyLimit(
    connection,
    { userId, limitType },
    {
      limitYen: currentYen,
      raisedLimitYen: limitYen,
      raiseEffectiveAt: addMilliseconds(now, RAISE_DELAY_MS),
    }
  );
  await recordActivity(connection, userId, { type, limitType, limitYen }, now);
  await insertEvent(connection, { userId, type, createdAt: now });
  await enqueueSms(connection, user, type, now);
}

async function changeLimit(
  connection: Connection,
  user: User,
  { isPinVerified, ...change }: LimitChange & { isPinVerified: boolean },
  now: Date
): Promise<void> {
  const { limitType, limitYen } = change;
  const key = { userId: user.id, limitType };
  const current = await getCurrentLimit(connection, key, now);
  const currentYen = current.limitYen;
  const hasScheduledRaise = current.raiseEffectiveAt !== null;

  if ((limitYen ?? Infinity) > (currentYen ?? Infinity)) {
    if (!isPinVerified) {
      throw new ApiError(
        'CREDENTIAL_REQUIRED',
        `pin is required to raise or remove ${INPUT_FIELDS[limitType]}`
      );
    }
    // A repeat of the scheduled raise does not restart its delay.
    if (!hasScheduledRaise || limitYen !== current.raisedLimitYen) {
      await scheduleRaise(connection, user, { ...change, currentYen }, now);
    }
  } else if (limitYen !== currentYen || hasScheduledRaise) {
    const type =
      limitYen === currentYen ? 'limitRaiseCancelled' : 'limitLowered';
    await saveDailyLimit(connection, key, createUnscheduledLimit(limitYen));
    await recordActivity(connection, user.id, { type, ...change }, now);
  }
}

export function updateDailyLimits(
  dependencies: Dependencies,
  session: Session,
  input: Schemas['DailyLimitsInput']
): Promise<Schemas['DailyLimits']> {
  const { pin } = input;

  async function applyInput(
    connection: Connection,
    user: User
  ): Promise<Schemas['DailyLimits']> {
    const now = dependencies.clock.now();
    for (const limitType of LIMIT_TYPES) {
      const limitYen = input[INPUT_FIELDS[limitType]];
      if (limitYen !== undefined) {
        const change = { limitType, limitYen, isPinVerified: Boolean(pin) };
        await changeLimit(connection, user, change, now);
      }
    }
    return getDailyLimits(connection, user.id, now);
  }

  return pin
    ? runWithCredential(dependencies, session, { pin }, applyInput)
    : runWithSessionUser(dependencies, session, applyInput);
}
