import type { Dependencies } from '../../dependencies.js';
import type { ResponseBody, Schemas } from '../../types/api.js';
import {
  acknowledgeEvents,
  getSessionById,
  type Session,
} from '../auth/sessionRepository.js';
import {
  assertNotRevoked,
  runWithSessionUser,
} from '../auth/sessionService.js';
import {
  getLatestEventId,
  listEventsAfter,
  type UserEvent,
} from '../events/repository.js';
import { listTransactionsByIds } from '../transactions/repository.js';
import { serializeTransaction } from '../transactions/serializer.js';
import { saveDeviceToken } from './repository.js';

export async function serializeEvents(
  { pool }: Dependencies,
  events: UserEvent[]
): Promise<Schemas['UserEvent'][]> {
  const transactions = await listTransactionsByIds(
    pool,
    events.flatMap((event) => event.transactionId ?? [])
  );
  return events.map((event) => {
    const transaction = transactions.find(
      ({ id }) => id === event.transactionId
    );
    return {
      id: event.id,
      type: event.type,
      claimId: event.claimId ?? undefined,
      createdAt: event.createdAt.toISOString(),
      transaction: transaction ? serializeTransaction(transaction) : null,
    };
  });
}

/**
 * Returns the id of the last acknowledged event. A cursor beyond the user's latest
 * event is ignored, because it would acknowledge events that do not exist yet.
 */
async function acknowledgeCursor(
  { pool }: Dependencies,
  session: Session,
  cursor: string | undefined
): Promise<number> {
  const eventId = Number(cursor ?? 0);
  if (
    eventId <= session.acknowledgedEventId ||
    eventId > (await getLatestEventId(pool, session.userId))
  ) {
    return session.acknowledgedEventId;
  }
  await acknowledgeEvents(pool, session.id, eventId);
  return eventId;
}

/** Lists the events after `cursor`. If there are none, it waits for one until `waitSignal` aborts. */
export async function pollEvents(
  dependencies: Dependencies,
  session: Session,
  cursor: string | undefined,
  waitSignal: AbortSignal
): Promise<ResponseBody<'listEvents'>> {
  const { pool, eventWatcher } = dependencies;
  const afterEventId = await acknowledgeCursor(dependencies, session, cursor);

  let events = await listEventsAfter(pool, session.userId, afterEventId);
  if (events.length === 0) {
    await eventWatcher.waitForEvent(session.userId, afterEventId, waitSignal);
    events = await listEventsAfter(pool, session.userId, afterEventId);
    assertNotRevoked(await getSessionById(pool, session.id));
  }
  return {
    items: await serializeEvents(dependencies, events),
    nextCursor: String(events.at(-1)?.id ?? afterEventId),
  };
}

export function registerDeviceToken(
  dependencies: Dependencies,
  session: Session,
  deviceToken: Schemas['DeviceToken']
): Promise<void> {
  return runWithSessionUser(dependencies, session, (connection, user) =>
    saveDeviceToken(connection, user.id, deviceToken)
  );
}
