import type { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { getClientNetwork } from '../http/clientNetwork.js';
import { ERROR_STATUSES } from '../http/errorStatuses.js';
import { freezeUserByCredentials } from '../modules/userLifecycle/freezeService.js';
import { getText } from '../sites/input.js';
import { renderPage } from '../sites/rendering.js';

export function addFreezePageRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.get('/freeze', (_request, response) =>
    renderPage(response, 'freeze', { input: {}, fieldErrors: {} })
  );

  router.post('/freeze', async (request, response) => {
    const input = {
      phone: getText(request.body, 'phone'),
      birthDate: getText(request.body, 'birthDate'),
    };
    try {
      await freezeUserByCredentials(
        dependencies,
        { ...input, pin: getText(request.body, 'pin') },
        getClientNetwork(request)
      );
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { field } = error.details;
      renderPage(response.status(ERROR_STATUSES[error.code]), 'freeze', {
        input,
        fieldErrors: field ? { [field]: error.code } : {},
        refusal: field ? undefined : error,
      });
      return;
    }
    // A URL that shows the confirmation would show it without a freeze too.
    renderPage(response, 'frozen', {});
  });
}
