import { getShareYen } from '../../src/components/receive/utils/splits';
import type { RouteHandlers } from './routes';
import { createPage, getById, requireRecord, type FakeApiState } from './state';
import { createPaymentRequest } from './transferFactories';

/** Payment requests and payee reminders. */
export function createReceiveHandlers(state: FakeApiState): RouteHandlers {
  function removeReminder(removedPayeeId: string): void {
    state.payeeReminders = state.payeeReminders.filter(
      ({ payeeId }) => payeeId !== removedPayeeId
    );
  }

  return {
    'GET /payment-requests': () =>
      createPage(
        state.paymentRequests.filter(({ status }) => status === 'open')
      ),
    'POST /payment-requests': ({ body: { split, ...terms } }) => {
      const request = createPaymentRequest({
        ...terms,
        ...(split && {
          amountYen: getShareYen(split),
          split: { ...split, cashShareCount: 0 },
        }),
      });
      state.paymentRequests.unshift(request);
      return request;
    },
    'GET /payment-requests/{id}': ({ path }) =>
      getById(state.paymentRequests, path.id),
    'PATCH /payment-requests/{id}': ({ path, body }) => {
      const request = getById(state.paymentRequests, path.id);
      Object.assign(requireRecord(request.split), body);
      return request;
    },
    'DELETE /payment-requests/{id}': ({ path }) =>
      Object.assign(getById(state.paymentRequests, path.id), {
        status: 'cancelled',
      }),

    'GET /payee-reminders': () => createPage(state.payeeReminders),
    'PUT /payees/{id}/reminder': ({ path, body }) => {
      const { destination, resolvedName } = getById(state.payees, path.id);
      removeReminder(path.id);
      state.payeeReminders.push({
        payeeId: path.id,
        destination,
        resolvedName,
        message: '',
        ...body,
      });
      return createPage(state.payeeReminders);
    },
    'DELETE /payees/{id}/reminder': ({ path }) => {
      removeReminder(path.id);
      return createPage(state.payeeReminders);
    },
  };
}
