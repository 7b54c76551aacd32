import { Router } from 'express';
import { createTokenLimit } from '../concurrencyLimits.js';
import type { Dependencies } from '../dependencies.js';
import { PORTAL_PATH } from '../modules/merchants/mails.js';
import { createSiteRouter } from '../sites/router.js';
import { getSessionToken } from '../sites/session.js';
import type { Site } from '../sites/site.js';
import { createAuthentication } from './authentication.js';
import { addCodeRoutes } from './codes/routes.js';
import * as formatters from './formatters.js';
import { LABELS } from './labels.js';
import { addRefundRoutes } from './payments/refundRoutes.js';
import { addPaymentRoutes } from './payments/routes.js';
import { addSalesRoutes } from './sales/routes.js';
import { addSessionRoutes, addSignInRoutes } from './sessions/routes.js';
import { addSettingsRoutes } from './settings/routes.js';

const PORTAL_SITE: Site = {
  directoryName: 'portal',
  basePath: PORTAL_PATH,
  cookiePrefix: 'jikapay_portal',
  title: '加盟店ポータル',
  viewData: { ...formatters, labels: LABELS },
};

function createPageRouter(dependencies: Dependencies): Router {
  const router = Router();
  addSignInRoutes(router, dependencies);

  router.use(createTokenLimit(getSessionToken));
  router.use(createAuthentication(dependencies));
  addSalesRoutes(router, dependencies);
  addPaymentRoutes(router, dependencies);
  addRefundRoutes(router, dependencies);
  addCodeRoutes(router, dependencies);
  addSettingsRoutes(router, dependencies);
  addSessionRoutes(router, dependencies);
  return router;
}

/** Serves the merchant portal under `PORTAL_PATH`. */
export function createPortalRouter(dependencies: Dependencies): Router {
  return Router().use(
    PORTAL_PATH,
    createSiteRouter(
      dependencies.config,
      PORTAL_SITE,
      createPageRouter(dependencies)
    )
  );
}
