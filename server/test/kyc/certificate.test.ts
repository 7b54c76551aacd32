import { sign, X509Certificate } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createDevEnvironment } from '../../dev/environment.js';
import { parseConfig } from '../../src/config.js';
import {
  readCardHolder,
  verifySignedMessage,
} from '../../src/modules/kyc/certificate.js';
import { isSamePerson } from '../../src/modules/kyc/identityMatching.js';
import { addYears } from '../../src/time.js';
import { createOpensslCertificates } from '../support/openssl.js';

describe('a certificate that OpenSSL made', () => {
  const { root, card, selfSignedCard } = createOpensslCertificates();
  const CARD_INVALID = expect.objectContaining({ code: 'CARD_INVALID' });

  function verifyCard({ certificate, privateKey }, now = new Date()) {
    const message = '本人確認';
    const signature = sign('sha256', Buffer.from(message), privateKey).toString(
      'base64'
    );
    return verifySignedMessage(
      { message, certificate, signature },
      [new X509Certificate(Buffer.from(root, 'base64'))],
      now
    );
  }

  it('gives the name, birth date and address', () => {
    expect(readCardHolder(verifyCard(card))).toEqual({
      fullName: '髙橋　美咲',
      birthDate: '1990-01-02',
      address: '東京都千代田区霞が関２丁目１番２号',
    });
  });

  it('is refused if it is self-signed', () => {
    expect(() => verifyCard(selfSignedCard)).toThrow(CARD_INVALID);
  });

  it("is refused if its issuer only has the root's name", () => {
    const forgedCard = createOpensslCertificates().card;

    expect(() => verifyCard(forgedCard)).toThrow(CARD_INVALID);
  });

  it('is refused once its root has expired', () => {
    expect(() => verifyCard(card, addYears(new Date(), 1))).toThrow(
      CARD_INVALID
    );
  });
});

describe('CARD_ROOT_CERTIFICATES', () => {
  function parseRoots(CARD_ROOT_CERTIFICATES?: string) {
    const gatewayUrls = ['BANK', 'TRANSFER', 'TAX', 'SMS'].map((name) => [
      `${name}_GATEWAY_URL`,
      'https://gateway.example',
    ]);
    const environment = createDevEnvironment({
      ...Object.fromEntries(gatewayUrls),
      SMTP_URL: 'smtps://mail.example',
      CARD_ROOT_CERTIFICATES,
    });
    return parseConfig(environment).CARD_ROOT_CERTIFICATES;
  }

  it('has no default root', () => {
    expect(parseRoots()).toEqual([]);
  });

  it('is refused at startup unless it holds certificates', () => {
    expect(() => parseRoots('AAAA')).toThrow('CARD_ROOT_CERTIFICATES');
  });
});

describe('the comparison of a certificate with a record', () => {
  const HOLDER = {
    fullName: '山田 太郎',
    birthDate: '1990-04-05',
    address: '本町1-2-3',
  };

  function compareField(field: string, left: string, right: string) {
    return isSamePerson(
      { ...HOLDER, [field]: left },
      { ...HOLDER, [field]: right }
    );
  }

  it.each([
    ['fullName', '山田　太郎', '山田太郎'],
    ['fullName', 'ＳＭＩＴＨ　ＪＯＨＮ', 'Smith John'],
    ['address', '本町１丁目２番３号', '本町1-2-3'],
    ['address', '本町二十一丁目５０番地の１０', '本町21ー50−10'],
    [
      'address',
      '本町１丁目２番３号　みなとハイツ１０１号',
      '本町1-2-3 みなとハイツ101',
    ],
  ])('matches %s %s with %s', (field, left, right) => {
    expect(compareField(field, left, right)).toBe(true);
  });

  it.each([
    ['fullName', '髙橋 美咲', '高橋 美咲'],
    ['birthDate', '1990-04-05', '1990-05-04'],
    ['address', '本町１２丁目３番', '本町1-23'],
    ['address', '本町1-2-3 101', '本町1-2-3101'],
  ])('tells %s %s from %s', (field, left, right) => {
    expect(compareField(field, left, right)).toBe(false);
  });
});
