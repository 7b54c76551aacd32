import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import express, { Router } from 'express';
import { z } from 'zod';
import { getBank, getBranch } from '../../src/modules/banks/directory.js';
import { decideAuthorization, getAuthorization } from './bankNetwork.js';
import type { Sandbox } from './context.js';
import { loadLiveData, loadPageData } from './pageData.js';

const eta = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
});

const decisionSchema = z.object({
  decision: z.enum([
    'approve',
    'approveWithoutMatching',
    'approveAsOtherHolder',
    'refuse',
  ]),
});

/** Serves the sandbox page and the bank's authorization page. */
export function createPageRouter(sandbox: Sandbox): Router {
  const router = Router();
  router.use(
    '/assets',
    express.static(fileURLToPath(new URL('assets', import.meta.url)))
  );

  router.get('/', async (_request, response) => {
    response.send(eta.render('sandbox', await loadPageData(sandbox)));
  });

  router.get('/live', async (_request, response) => {
    response.send(eta.render('live', await loadLiveData(sandbox)));
  });

  router.get('/authorize/:reference', (request, response) => {
    const authorization = getAuthorization(sandbox, request.params.reference);
    const { bankCode, branchCode } = authorization;
    response.send(
      eta.render('authorize', {
        ...authorization,
        ...getBank(bankCode),
        ...getBranch(bankCode, branchCode),
      })
    );
  });

  router.post('/authorize/:reference', async (request, response) => {
    decideAuthorization(
      sandbox,
      request.params.reference,
      decisionSchema.parse(request.body).decision
    );
    await sandbox.state.save();
    response.redirect(303, request.path);
  });

  return router;
}
