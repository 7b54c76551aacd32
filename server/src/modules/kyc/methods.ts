import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { formatJapanDate } from '../../time.js';
import type { Schemas } from '../../types/api.js';

type KycMethod = Schemas['KycMethod'];

export function listOfferedMethods({
  config,
  clock,
  gateways,
}: Dependencies): KycMethod[] {
  const today = formatJapanDate(clock.now());
  const methods: KycMethod[] = [];
  if (gateways.card && config.CARD_ROOT_CERTIFICATES.length > 0) {
    methods.push('card');
  }
  if (!config.PHOTO_KYC_END_DATE || today < config.PHOTO_KYC_END_DATE) {
    methods.push('photos');
  }
  return methods;
}

export function assertMethodOffered(
  dependencies: Dependencies,
  method: KycMethod
): void {
  if (!listOfferedMethods(dependencies).includes(method)) {
    throw new ApiError(
      'KYC_METHOD_UNAVAILABLE',
      `The method "${method}" is not offered`
    );
  }
}
