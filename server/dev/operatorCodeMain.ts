import { generateTotpCode, TEST_OPERATOR } from './seed/operator.js';

console.log(generateTotpCode(TEST_OPERATOR.totpSecret));
