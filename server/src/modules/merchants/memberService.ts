import { generateId } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { GatewayError } from '../../gateways/httpClient.js';
import { parseEmail } from '../../text/email.js';
import type { Member } from '../../types/merchant.js';
import { createInvitationMail } from './mails.js';
import { deleteMember, listMembers, upsertMember } from './memberRepository.js';
import { getMerchant } from './repository.js';

export const MAX_MEMBER_COUNT = 30;

/** After `mailFailed`, the member has been added and can sign in. */
export type InvitationResult = 'sent' | 'mailFailed' | 'limitReached';

/** Inviting an existing member sends the mail again. */
export async function inviteMember(
  { pool, config, clock, gateways, rateLimiters, logger }: Dependencies,
  input: Pick<Member, 'merchantId' | 'email' | 'role'>
): Promise<InvitationResult> {
  const { merchantId } = input;
  const email = parseEmail(input.email, 'email');
  const members = await listMembers(pool, merchantId);
  const otherMembers = members.filter((member) => member.email !== email);
  if (input.role === 'staff' && otherMembers.length >= MAX_MEMBER_COUNT) {
    return 'limitReached';
  }
  await rateLimiters.invitationsPerMerchant.countUse(merchantId);
  await upsertMember(pool, {
    ...input,
    email,
    id: generateId(),
    createdAt: clock.now(),
  });

  const { storeName } = await getMerchant(pool, merchantId);
  try {
    await gateways.mail.sendMail(
      createInvitationMail(email, storeName, config.PUBLIC_URL)
    );
    return 'sent';
  } catch (error) {
    if (!(error instanceof GatewayError)) {
      throw error;
    }
    logger.warn({ error, merchantId }, 'Invitation was not delivered');
    return 'mailFailed';
  }
}

/** Only an operator removes an owner. Removing a removed member does nothing. */
export async function removeStaff(
  { pool }: Dependencies,
  merchantId: string,
  memberId: string
): Promise<void> {
  const members = await listMembers(pool, merchantId);
  if (members.some(({ id, role }) => id === memberId && role === 'owner')) {
    throw createNotFoundError('Staff member', memberId);
  }
  await deleteMember(pool, merchantId, memberId);
}
