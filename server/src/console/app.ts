import express, { Router, type Express, type RequestHandler } from 'express';
import type { Registry } from 'prom-client';
import type { Dependencies } from '../dependencies.js';
import { disableCaching } from '../http/cacheControl.js';
import { createRequestLogger } from '../http/requestLogger.js';
import { createSiteRouter } from '../sites/router.js';
import type { Site } from '../sites/site.js';
import { addAnnouncementRoutes } from './announcements/routes.js';
import { addAuditRoutes } from './audit/routes.js';
import { createAuthentication, getOperatorSession } from './authentication.js';
import { addClaimRoutes } from './claims/routes.js';
import { addKycRoutes } from './kyc/routes.js';
import { LABELS } from './labels.js';
import { addMerchantRoutes } from './merchants/routes.js';
import { addSessionRoutes } from './operators/routes.js';
import { checkPermission } from './permissions.js';
import {
  getClaimQueueState,
  getDiscrepancyQueueState,
  getHoldQueueState,
  getKycQueueState,
  getPendingQueueState,
} from './queueRepository.js';
import { addReconciliationRoutes } from './reconciliation/routes.js';
import { addTransactionRoutes } from './transactions/routes.js';
import { getOverdueCutoff } from './transactions/service.js';
import { addUserRoutes } from './users/routes.js';
import * as formatters from './formatters.js';

const CONSOLE_SITE: Site = {
  directoryName: 'console',
  basePath: '',
  cookiePrefix: 'jikapay',
  title: '運用コンソール',
  viewData: { ...formatters, labels: LABELS },
};

/** Gives the views the time, and the operator and queue lengths that the navigation shows. */
function createLayoutLoader({ pool, clock }: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const { username, role } = getOperatorSession(request);
    response.locals.operatorName = username;
    response.locals.operatorRole = role;
    const now = clock.now();
    const [kyc, held, overdue, claims, discrepancies] = await Promise.all([
      getKycQueueState(pool),
      getHoldQueueState(pool),
      getPendingQueueState(pool, getOverdueCutoff(now)),
      getClaimQueueState(pool),
      getDiscrepancyQueueState(pool),
    ]);
    response.locals.now = now;
    response.locals.queues = { kyc, held, overdue, claims, discrepancies };
    next();
  };
}

function createPageRouter(dependencies: Dependencies): Router {
  const router = Router();
  addSessionRoutes(router, dependencies);

  router.use(createAuthentication(dependencies));
  router.use(createLayoutLoader(dependencies));
  router.use(checkPermission);
  router.get('/', (request, response) => {
    const { role } = getOperatorSession(request);
    response.redirect(role === 'support' ? '/claims' : '/kyc-cases');
  });
  addKycRoutes(router, dependencies);
  addTransactionRoutes(router, dependencies);
  addClaimRoutes(router, dependencies);
  addReconciliationRoutes(router, dependencies);
  addUserRoutes(router, dependencies);
  addMerchantRoutes(router, dependencies);
  addAnnouncementRoutes(router, dependencies);
  addAuditRoutes(router, dependencies);
  return router;
}

/** Serves the operator port: the console's pages and `/metrics`. */
export function createConsoleApp(
  dependencies: Dependencies,
  metricsRegistry: Registry
): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.CONSOLE_TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.get('/metrics', disableCaching, async (_request, response) => {
    const metricsText = await metricsRegistry.metrics();
    response.type(metricsRegistry.contentType).send(metricsText);
  });
  app.use(
    createSiteRouter(config, CONSOLE_SITE, createPageRouter(dependencies))
  );
  return app;
}
