import { parseSlipCode } from '../../src/modules/tax/elqr.js';
import type { GatewaySchemas } from '../../src/types/gateway.js';
import { listSampleSlips } from '../seed/sampleSlips.js';
import {
  createSlipPayload,
  formatElNumber,
  type SlipOptions,
} from '../seed/taxSlips.js';
import type { Sandbox } from './context.js';

/** Creates a slip that a search by its eL number finds. */
export function issueSlip(
  { state }: Sandbox,
  options: SlipOptions
): { qrPayload: string } {
  const qrPayload = createSlipPayload(options);
  const elNumber = formatElNumber(parseSlipCode(qrPayload));
  state.issuedSlips.set(qrPayload, { qrPayload, elNumber });
  return { qrPayload };
}

export function searchSlips(
  { state }: Sandbox,
  request: GatewaySchemas['ElNumber']
): GatewaySchemas['SlipSearchResult'] {
  return {
    qrPayloads: [...listSampleSlips(), ...state.issuedSlips.list()]
      .filter(({ elNumber }) => elNumber === formatElNumber(request))
      .map(({ qrPayload }) => qrPayload),
  };
}
