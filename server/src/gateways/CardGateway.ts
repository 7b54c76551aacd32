import { z } from 'zod';
import type { GatewaySchemas } from '../types/gateway.js';
import type { SendRequest } from './httpClient.js';

const certificateStatusSchema = z.object({
  status: z.enum(['valid', 'revoked', 'unknown']),
});

/** The accredited provider that may ask for the revocation status of a My Number card's certificate. */
export class CardGateway {
  constructor(private readonly sendRequest: SendRequest) {}

  inquireCertificate(
    body: GatewaySchemas['CertificateInquiry']
  ): Promise<GatewaySchemas['CertificateStatus']> {
    return this.sendRequest({
      method: 'POST',
      path: '/card/certificate-inquiries',
      body,
      responseSchema: certificateStatusSchema,
    });
  }
}
