import type { Schemas } from './types/api.js';

export const LIMITS: Schemas['Limits'] = {
  maxAccountCount: 8,
  maxClaimCommentLength: 500,
  maxTransferYen: 100_000,
  maxParticipantCount: 20,
  maxMessageLength: 20,
  maxMemoLength: 100,
  maxNicknameLength: 20,
  maxNameLength: 100,
  maxAddressLength: 200,
};
