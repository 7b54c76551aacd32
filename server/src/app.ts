import compression from 'compression';
import express, { Router, type Express } from 'express';
import helmet from 'helmet';
import { createAuthentication } from './authentication.js';
import { createTokenLimit, createUploadLimits } from './concurrencyLimits.js';
import { assertWritable } from './db/health.js';
import type { Dependencies } from './dependencies.js';
import { attachAdmissionSignal } from './http/abortSignal.js';
import { createVersionCheck } from './http/appVersion.js';
import { disableCaching } from './http/cacheControl.js';
import { handleError } from './http/errorHandler.js';
import type { ApiResponse } from './http/operation.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRequestValidator } from './http/requestValidator.js';
import { addAccountLinkRoutes } from './modules/accountLinks/routes.js';
import { addAccountRoutes } from './modules/accounts/routes.js';
import { addAliasRoutes } from './modules/aliases/routes.js';
import { addActivityRoutes } from './modules/auth/activityRoutes.js';
import { addAuthRoutes } from './modules/auth/routes.js';
import { addUserRoutes } from './modules/auth/userRoutes.js';
import { addBankRoutes } from './modules/banks/routes.js';
import { addDailyLimitRoutes } from './modules/dailyLimits/routes.js';
import { addClaimRoutes } from './modules/disputes/routes.js';
import { addHistoryRoutes } from './modules/history/routes.js';
import {
  createSessionEndReplay,
  createWriteReplay,
} from './modules/idempotency/middleware.js';
import { addInboxRoutes } from './modules/inbox/routes.js';
import { addProfileRoutes } from './modules/kyc/profileRoutes.js';
import { addKycRoutes } from './modules/kyc/routes.js';
import { addMerchantRoutes } from './modules/merchants/routes.js';
import { addPaymentRequestRoutes } from './modules/paymentRequests/routes.js';
import { paymentHandler, refundHandler } from './modules/payments/handlers.js';
import { addPaymentRoutes } from './modules/payments/routes.js';
import { addPresentCodeRoutes } from './modules/presentCodes/routes.js';
import { addPushRoutes } from './modules/push/routes.js';
import { taxPaymentHandler } from './modules/tax/handler.js';
import { addTaxRoutes } from './modules/tax/routes.js';
import { addTerminalRoutes } from './modules/terminal/routes.js';
import { addTransactionRoutes } from './modules/transactions/routes.js';
import { transferHandler } from './modules/transfers/handler.js';
import { addReminderRoutes } from './modules/transfers/reminderRoutes.js';
import { addTransferRoutes } from './modules/transfers/routes.js';
import { addFreezeRoutes } from './modules/userLifecycle/freezeRoutes.js';
import { addPhoneRoutes } from './modules/userLifecycle/phoneRoutes.js';
import { addPinResetRoutes } from './modules/userLifecycle/pinResetRoutes.js';
import { addUserLifecycleRoutes } from './modules/userLifecycle/routes.js';
import { createPublicPages } from './pages/router.js';
import { createPortalRouter } from './portal/router.js';
import type { TransactionHandlers } from './types/transactionHandler.js';
import { createWebhookRouter } from './webhooks/routes.js';

export const transactionHandlers: TransactionHandlers = {
  payment: paymentHandler,
  transfer: transferHandler,
  taxPayment: taxPaymentHandler,
  refund: refundHandler,
};

function createApiRouter(dependencies: Dependencies): Router {
  const router = Router({ caseSensitive: true });
  addPaymentRoutes(router, dependencies);
  addMerchantRoutes(router, dependencies);
  addTerminalRoutes(router, dependencies);
  addTransferRoutes(router, dependencies);
  addReminderRoutes(router, dependencies);
  addPaymentRequestRoutes(router, dependencies);
  addTaxRoutes(router, dependencies);
  addPushRoutes(router, dependencies);
  addHistoryRoutes(router, dependencies);
  addTransactionRoutes(router, dependencies);
  addPresentCodeRoutes(router, dependencies);
  addAccountRoutes(router, dependencies);
  addAccountLinkRoutes(router, dependencies);
  addAliasRoutes(router, dependencies);
  addUserRoutes(router, dependencies);
  addKycRoutes(router, dependencies);
  addActivityRoutes(router, dependencies);
  addDailyLimitRoutes(router, dependencies);
  addClaimRoutes(router, dependencies);
  addInboxRoutes(router, dependencies);
  addFreezeRoutes(router, dependencies);
  addProfileRoutes(router, dependencies);
  addPhoneRoutes(router, dependencies);
  addUserLifecycleRoutes(router, dependencies);
  addPinResetRoutes(router, dependencies);
  addAuthRoutes(router, dependencies);
  addBankRoutes(router);
  router.get(
    '/health',
    async (_request, response: ApiResponse<'getHealth'>) => {
      await assertWritable(dependencies.pool);
      response.json({ status: 'ok' });
    }
  );
  return router;
}

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('case sensitive routing', true);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(createPortalRouter(dependencies));
  app.use(helmet());
  app.use(disableCaching);
  app.use('/webhooks', createWebhookRouter(dependencies));
  app.use(createPublicPages(dependencies));
  // The default threshold of 1 KB would leave a single transaction uncompressed.
  app.use(compression({ threshold: 256 }));
  app.use(createVersionCheck(dependencies.config));
  app.use(attachAdmissionSignal);
  app.use(createTokenLimit());
  app.use(createSessionEndReplay(dependencies));
  app.use(createAuthentication(dependencies));
  app.use(createUploadLimits());
  app.use(createRequestValidator());
  app.use(createWriteReplay(dependencies));
  app.use(createApiRouter(dependencies));
  app.use(handleError);
  return app;
}
