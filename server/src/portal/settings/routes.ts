import type { Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  listMembers,
  listMemberships,
} from '../../modules/merchants/memberRepository.js';
import {
  inviteMember,
  removeStaff,
} from '../../modules/merchants/memberService.js';
import { getMerchant } from '../../modules/merchants/repository.js';
import { redirectWithMessage } from '../../sites/flash.js';
import { getText, toFieldErrors, type FieldErrors } from '../../sites/input.js';
import { INVITATION_MESSAGES } from '../../sites/merchantLabels.js';
import { renderPage } from '../../sites/rendering.js';
import { getPortalSession, requireOwner } from '../authentication.js';

export function addSettingsRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

  async function renderSettings(
    response: Response,
    fieldErrors: FieldErrors
  ): Promise<void> {
    const request = response.req;
    const { merchantId, email } = getPortalSession(request);
    const memberships = await listMemberships(pool, email);
    renderPage(response, 'settings', {
      merchant: await getMerchant(pool, merchantId),
      members: await listMembers(pool, merchantId),
      hasOtherMerchants: memberships.length > 1,
      input: { email: getText(request.body, 'email') },
      fieldErrors,
    });
  }

  router.get('/settings', (_request, response) => renderSettings(response, {}));

  router.use('/staff', requireOwner);

  router.post('/staff', async (request, response) => {
    try {
      const result = await inviteMember(dependencies, {
        merchantId: getPortalSession(request).merchantId,
        email: getText(request.body, 'email'),
        role: 'staff',
      });
      redirectWithMessage(response, '/settings', INVITATION_MESSAGES[result]);
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      await renderSettings(response.status(400), fieldErrors);
    }
  });

  router.post('/staff/:id/remove', async (request, response) => {
    const { merchantId } = getPortalSession(request);
    await removeStaff(dependencies, merchantId, request.params.id);
    redirectWithMessage(response, '/settings', {
      tone: 'success',
      text: 'スタッフを削除しました。',
    });
  });
}
