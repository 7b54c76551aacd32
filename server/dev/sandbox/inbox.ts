import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Message, SandboxState } from './state.js';

export function storeMessage(state: SandboxState, message: Message): void {
  state.messages.set(randomUUID(), message);
}

/** Newest first. */
export function listMessages(
  state: SandboxState,
  recipient?: string
): Message[] {
  return state.messages
    .list()
    .filter((message) => !recipient || message.recipient === recipient)
    .reverse();
}

async function storeMail(
  state: SandboxState,
  recipients: string[],
  stream: NodeJS.ReadableStream
): Promise<void> {
  const { text = '' } = await PostalMime.parse(await buffer(stream));
  recipients.forEach((recipient) =>
    storeMessage(state, { recipient, text: text.trim() })
  );
  await state.save();
}

export async function startSmtpInbox(
  state: SandboxState,
  host: string,
  port: number
): Promise<{ url: string; close(): Promise<void> }> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      storeMail(state, recipients, stream).then(() => callback(), callback);
    },
  });
  const server = smtpServer.listen(port, host);
  await once(server, 'listening');
  return {
    url: `smtp://${host}:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
