import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CARD_EXTENSIONS = `
keyUsage = critical, digitalSignature, nonRepudiation
subjectAltName = @holder
[holder]
otherName.1 = 1.2.392.200149.8.5.5.1;FORMAT:UTF8,UTF8:髙橋\u3000美咲
otherName.2 = 1.2.392.200149.8.5.5.4;UTF8:419900102
otherName.3 = 1.2.392.200149.8.5.5.3;UTF8:2
otherName.4 = 1.2.392.200149.8.5.5.5;FORMAT:UTF8,UTF8:東京都千代田区霞が関２丁目１番２号
`;

/** Has the OpenSSL command issue an RSA root, a card, and a self-signed copy of that card. */
export function createOpensslCertificates() {
  const directory = mkdtempSync(path.join(tmpdir(), 'jikapay-openssl-'));

  function runOpenssl(command: string) {
    return execFileSync('openssl', command.split(' '), {
      cwd: directory,
      stdio: 'pipe',
    });
  }

  function readCertificate(command: string) {
    return new X509Certificate(runOpenssl(command)).raw.toString('base64');
  }

  writeFileSync(path.join(directory, 'card.cnf'), CARD_EXTENSIONS);
  runOpenssl(
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=root -keyout root.key -out root.pem'
  );
  runOpenssl(
    'req -new -newkey rsa:2048 -nodes -subj /CN=card -keyout card.key -out card.csr'
  );
  const issueCommand = 'x509 -req -in card.csr -extfile card.cnf';
  const privateKey = readFileSync(path.join(directory, 'card.key'), 'utf8');
  const certificates = {
    root: readCertificate('x509 -in root.pem'),
    card: {
      privateKey,
      certificate: readCertificate(
        `${issueCommand} -CA root.pem -CAkey root.key -set_serial 7`
      ),
    },
    selfSignedCard: {
      privateKey,
      certificate: readCertificate(`${issueCommand} -signkey card.key`),
    },
  };
  rmSync(directory, { recursive: true });
  return certificates;
}
