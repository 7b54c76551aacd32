import { fileURLToPath } from 'node:url';
import cookieParser from 'cookie-parser';
import express, { Router, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Registry } from 'prom-client';
import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../errors.js';
import { disableCaching } from '../http/cacheControl.js';
import { createRequestLogger } from '../http/requestLogger.js';
import { MAX_BODY_BYTES } from '../http/requestValidator.js';
import { addAuditRoutes } from './audit/routes.js';
import { createAuthentication } from './authentication.js';
import { createCsrfProtection } from './csrf.js';
import { renderError } from './errorHandler.js';
import { addKycRoutes } from './kyc/routes.js';
import { addMerchantRoutes } from './merchants/routes.js';
import { addSessionRoutes } from './operators/routes.js';
import {
  getHoldQueueState,
  getKycQueueState,
  getPendingQueueState,
} from './queueRepository.js';
import { addTransactionRoutes } from './transactions/routes.js';
import { getOverdueCutoff } from './transactions/service.js';
import { addUserRoutes } from './users/routes.js';

const ASSET_DIRECTORY = fileURLToPath(
  new URL('../../console/assets', import.meta.url)
);

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: "'self'",
    baseUri: "'none'",
    formAction: "'self'",
    frameAncestors: "'none'",
    objectSrc: "'none'",
  },
};

/** Gives the views the time, and the queue lengths that the navigation shows. */
function createLayoutLoader({ pool, clock }: Dependencies): RequestHandler {
  return async (_request, response, next) => {
    const now = clock.now();
    const [kyc, held, overdue] = await Promise.all([
      getKycQueueState(pool),
      getHoldQueueState(pool),
      getPendingQueueState(pool, getOverdueCutoff(now)),
    ]);
    response.locals.now = now;
    response.locals.queues = { kyc, held, overdue };
    next();
  };
}

function createPageRouter(dependencies: Dependencies): Router {
  const router = Router();
  addSessionRoutes(router, dependencies);

  router.use(createAuthentication(dependencies));
  router.use(createLayoutLoader(dependencies));
  router.get('/', (_request, response) => response.redirect('/kyc-cases'));
  addKycRoutes(router, dependencies);
  addTransactionRoutes(router, dependencies);
  addUserRoutes(router, dependencies);
  addMerchantRoutes(router, dependencies);
  addAuditRoutes(router, dependencies);
  router.use((request) => {
    throw createNotFoundError('Page', request.path);
  });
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
  app.use(helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  app.use('/assets', express.static(ASSET_DIRECTORY));
  app.use(disableCaching);
  app.get('/metrics', async (_request, response) => {
    const metricsText = await metricsRegistry.metrics();
    response.type(metricsRegistry.contentType).send(metricsText);
  });
  app.use(cookieParser());
  app.use(express.urlencoded({ limit: MAX_BODY_BYTES }));
  app.use(createCsrfProtection(config));
  app.use(createPageRouter(dependencies));
  app.use(renderError);
  return app;
}
