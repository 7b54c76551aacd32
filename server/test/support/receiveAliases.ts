import { lookUpRecipient } from '../../dev/sandbox/transferNetwork.js';
import { server } from './testServer.js';

export function postPhoneAlias(user, accountId = user.accountId) {
  return user.api.post('/aliases').send({ kind: 'phone', accountId });
}

export async function createPhoneAlias(user, accountId = user.accountId) {
  const response = await postPhoneAlias(user, accountId).expect(201);
  return response.body.items[0];
}

export async function listAliases(user) {
  const response = await user.api.get('/aliases').expect(200);
  return response.body.items;
}

/** Returns the id of the account link that the transfer network credits for `aliasValue`. */
export function findNetworkAliasLinkId(aliasValue: string) {
  const lookup = lookUpRecipient(server.sandbox, {
    method: 'alias',
    aliasValue,
  });
  return lookup.status === 'found' ? lookup.recipientToken : undefined;
}
