import { createTransport, type Transporter } from 'nodemailer';
import type { Config } from '../config.js';
import { GatewayError } from './httpClient.js';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export class MailGateway {
  private readonly transporter: Transporter;

  constructor(config: Config) {
    this.transporter = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: config.GATEWAY_TIMEOUT_MS,
        socketTimeout: config.GATEWAY_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM }
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    try {
      await this.transporter.sendMail(mail);
    } catch (error) {
      throw new GatewayError('SMTP delivery failed', { cause: error });
    }
  }
}
