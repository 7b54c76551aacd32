import type { TFunction } from 'i18next';
import type { Transaction } from '../../../types/api';

interface ReceiptTexts {
  openLabel: string;
  title: string;
  heading: string;
  disclaimer: string;
  fileName: string;
}

export function getReceiptTexts(
  t: TFunction,
  { type, transactionNumber }: Transaction
): ReceiptTexts {
  if (type === 'taxPayment') {
    return {
      openLabel: t('tax.openReceipt'),
      title: t('tax.receiptTitle'),
      heading: t('tax.receiptHeading'),
      disclaimer: t('tax.receiptDisclaimer'),
      fileName: `tax-receipt-${transactionNumber}`,
    };
  }
  return {
    openLabel: t('history.receipt.open'),
    title: t('history.receipt.title'),
    heading: t(`history.receipt.headings.${type}`),
    disclaimer: t('history.receipt.disclaimer'),
    fileName: `receipt-${transactionNumber}`,
  };
}
