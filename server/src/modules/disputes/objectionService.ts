import type { Dependencies } from '../../dependencies.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { insertObjection, listOpenPinResets } from './objectionRepository.js';

/** An objection decides nothing, because the signed-in phone may be the thief's. */
export function objectToPinResets(
  dependencies: Dependencies,
  session: Session
): Promise<void> {
  return runWithSessionUser(dependencies, session, async (connection) => {
    const now = dependencies.clock.now();
    const resets = await listOpenPinResets(connection, session, now);
    for (const { caseId } of resets) {
      await insertObjection(connection, caseId, now);
    }
  });
}
