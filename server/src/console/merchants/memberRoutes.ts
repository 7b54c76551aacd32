import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  deleteMember,
  listMembers,
} from '../../modules/merchants/memberRepository.js';
import { inviteMember } from '../../modules/merchants/memberService.js';
import { redirectWithMessage } from '../../sites/flash.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { INVITATION_MESSAGES } from '../../sites/merchantLabels.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { getMerchantByCode, renderMerchantPage } from './merchantPage.js';

export function addMemberRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

  router.post('/merchants/:code/owners', async (request, response) => {
    const { code } = request.params;
    const { id: merchantId } = await getMerchantByCode(dependencies, code);
    const email = getText(request.body, 'email');
    try {
      const result = await runAuditedAction(dependencies, getActor(request), {
        action: 'inviteOwner',
        targetId: code,
        detail: email,
        execute: () =>
          inviteMember(dependencies, { merchantId, email, role: 'owner' }),
      });
      const message = INVITATION_MESSAGES[result];
      redirectWithMessage(response, `/merchants/${code}`, message);
    } catch (error) {
      const data = { input: { email }, fieldErrors: toFieldErrors(error) };
      await renderMerchantPage(dependencies, response.status(400), code, data);
    }
  });

  router.post(
    '/merchants/:code/members/:memberId/remove',
    async (request, response) => {
      const { code, memberId } = request.params;
      const { id: merchantId } = await getMerchantByCode(dependencies, code);
      const members = await listMembers(pool, merchantId);
      const isRemoved = await runAuditedAction(
        dependencies,
        getActor(request),
        {
          action: 'removeMember',
          targetId: code,
          detail: members.find(({ id }) => id === memberId)?.email,
          execute: () => deleteMember(pool, merchantId, memberId),
        }
      );
      const flashType = isRemoved ? 'memberRemoved' : 'unchanged';
      redirectWithFlash(response, `/merchants/${code}`, flashType);
    }
  );
}
