import type { Router } from 'express';
import { decryptData } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { eraseKycImage } from '../../modules/kyc/evidenceRepository.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { findKycImage } from './repository.js';

export function addKycImageRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool, config } = dependencies;

  router.get('/kyc-cases/:id/images/:kind', async (request, response) => {
    const { id, kind } = request.params;
    const image = await findKycImage(pool, id, kind);
    const encryptedJpeg = image?.encryptedJpeg;
    if (!encryptedJpeg) {
      throw createNotFoundError(`Image ${kind} of identity case`, id);
    }
    const jpeg = await runAuditedAction(dependencies, getActor(request), {
      action: 'viewKycImage',
      targetId: id,
      detail: image.kind,
      execute: async () => decryptData(config, encryptedJpeg),
    });
    response.type('jpeg').send(jpeg);
  });

  router.post(
    '/kyc-cases/:id/images/:kind/erase',
    async (request, response) => {
      const { id, kind } = request.params;
      const image = await findKycImage(pool, id, kind);
      if (!image) {
        throw createNotFoundError(`Image ${kind} of identity case`, id);
      }
      const isErased = await runAuditedAction(dependencies, getActor(request), {
        action: 'eraseKycImage',
        targetId: id,
        detail: image.kind,
        execute: () => eraseKycImage(pool, id, image.kind),
      });
      redirectWithFlash(
        response,
        `/kyc-cases/${id}`,
        isErased ? 'kycImageErased' : 'unchanged'
      );
    }
  );
}
