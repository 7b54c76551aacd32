import { Agent } from 'undici';
import type { Config } from '../config.js';
import { BankGateway } from './BankGateway.js';
import { CardGateway } from './CardGateway.js';
import { createHttpClient, type SendRequest } from './httpClient.js';
import { MailGateway } from './MailGateway.js';
import { SmsGateway } from './SmsGateway.js';
import { TaxGateway } from './TaxGateway.js';
import { TransferGateway } from './TransferGateway.js';

const MAX_RESPONSE_BYTES = 1024 * 1024;

export interface Gateways {
  bank: BankGateway;
  transfer: TransferGateway;
  tax: TaxGateway;
  /** Undefined if it is not configured. */
  card: CardGateway | undefined;
  sms: SmsGateway;
  mail: MailGateway;
  close(): Promise<void>;
}

export function createGateways(config: Config): Gateways {
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });

  function createClient(baseUrl: string, apiKey: string): SendRequest {
    return createHttpClient({
      dispatcher,
      baseUrl,
      apiKey,
      timeoutMs: config.GATEWAY_TIMEOUT_MS,
    });
  }

  return {
    bank: new BankGateway(
      'bank',
      createClient(config.BANK_GATEWAY_URL, config.BANK_GATEWAY_API_KEY)
    ),
    transfer: new TransferGateway(
      'transfer',
      createClient(config.TRANSFER_GATEWAY_URL, config.TRANSFER_GATEWAY_API_KEY)
    ),
    tax: new TaxGateway(
      'tax',
      createClient(config.TAX_GATEWAY_URL, config.TAX_GATEWAY_API_KEY)
    ),
    card:
      config.CARD_GATEWAY_URL && config.CARD_GATEWAY_API_KEY
        ? new CardGateway(
            createClient(config.CARD_GATEWAY_URL, config.CARD_GATEWAY_API_KEY)
          )
        : undefined,
    sms: new SmsGateway(
      createClient(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_API_KEY)
    ),
    mail: new MailGateway(config),
    close: () => dispatcher.close(),
  };
}
