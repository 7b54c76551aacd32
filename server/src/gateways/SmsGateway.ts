import { z } from 'zod';
import type { GatewaySchemas } from '../types/gateway.js';
import type { SendRequest } from './httpClient.js';

export class SmsGateway {
  constructor(private readonly sendRequest: SendRequest) {}

  sendSms(body: GatewaySchemas['SmsRequest']): Promise<void> {
    return this.sendRequest({
      method: 'POST',
      path: '/sms/messages',
      body,
      responseSchema: z.void(),
    });
  }
}
