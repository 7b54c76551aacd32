import { findUserBySignInPhone } from '../../src/modules/users/repository.js';
import { parsePhone } from '../../src/text/phone.js';
import type { Sandbox } from '../sandbox/context.js';
import { createFriendRequests } from '../sandbox/friends.js';
import { seedInbox } from './inbox.js';
import { createTestMerchant, SAMPLE_MERCHANTS } from './merchants.js';
import { seedSavedSlips } from './savedSlips.js';
import { createTestUser, type TestUserOptions } from './users.js';

export const SEEDED_PHONES = {
  approved: '090-1111-0001',
  pending: '090-1111-0002',
};

const SEEDED_USERS: (TestUserOptions & { phone: string })[] = [
  { phone: SEEDED_PHONES.approved, accountCount: 3, hasHistory: true },
  {
    phone: SEEDED_PHONES.pending,
    kycStatus: 'pending',
    fullName: '高橋 美咲',
    fullNameKana: 'タカハシ ミサキ',
  },
];

export async function seedOnce(sandbox: Sandbox): Promise<void> {
  const { state, dependencies } = sandbox;
  if (state.getSettings().isSeeded) {
    return;
  }
  for (const merchant of Object.values(SAMPLE_MERCHANTS)) {
    await createTestMerchant(sandbox, merchant);
  }
  for (const user of SEEDED_USERS) {
    // An interrupted run may have created the user.
    if (
      !(await findUserBySignInPhone(
        dependencies.pool,
        parsePhone(user.phone, 'phone')
      ))
    ) {
      const { token } = await createTestUser(sandbox, user);
      if (user.hasHistory) {
        await seedSavedSlips(sandbox, token);
      }
    }
  }
  await seedInbox(sandbox);
  await createFriendRequests(sandbox);
  state.updateSettings({ isSeeded: true });
  await state.save();
}
