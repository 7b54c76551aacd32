import type { Request, RequestHandler, Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { getMerchant } from '../../modules/merchants/repository.js';
import { drawMerchantQrCode } from '../../modules/merchants/service.js';
import { getText, toFieldErrors, type FieldErrors } from '../../sites/input.js';
import { renderPage } from '../../sites/rendering.js';
import { parseAmountYen } from '../../text/amount.js';
import { getPortalSession } from '../authentication.js';
import { getTodaySummary, loadTodayEntries } from '../sales/today.js';

const requireActiveMerchant: RequestHandler = (request, response, next) => {
  if (getPortalSession(request).merchantStatus === 'active') {
    next();
    return;
  }
  renderPage(response.status(409), 'closed', {});
};

function parseOptionalAmount(request: Request): number | undefined {
  const typedAmount = getText(request.query, 'amountYen');
  return typedAmount ? parseAmountYen(typedAmount, 'amountYen') : undefined;
}

function renderAmountForm(response: Response, fieldErrors: FieldErrors): void {
  renderPage(response, 'codeForm', {
    typedAmount: getText(response.req.query, 'amountYen'),
    fieldErrors,
  });
}

export function addCodeRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  router.use(['/code', '/poster', '/jpqr.svg'], requireActiveMerchant);

  router.get('/code', async (request, response) => {
    try {
      const amountYen = parseOptionalAmount(request);
      if (amountYen === undefined) {
        renderAmountForm(response, {});
        return;
      }
      const { merchantId } = getPortalSession(request);
      const summary = await getTodaySummary(dependencies, merchantId);
      const today = await loadTodayEntries(dependencies, summary);
      renderPage(response, 'code', { amountYen, today });
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderAmountForm(response.status(400), fieldErrors);
    }
  });

  router.get('/poster', (_request, response) => {
    renderPage(response, 'poster', {});
  });

  router.get('/jpqr.svg', async (request, response) => {
    const { merchantId } = getPortalSession(request);
    const merchant = await getMerchant(dependencies.pool, merchantId);
    const svg = await drawMerchantQrCode(
      merchant,
      parseOptionalAmount(request)
    );
    response.type('svg').send(svg);
  });
}
