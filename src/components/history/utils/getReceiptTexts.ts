import type { TFunction } from 'i18next';
import type { Transaction } from '../../../types/api';

interface ReceiptTexts {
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
      title: t('tax.receiptTitle'),
      heading: t('tax.receiptHeading'),
      disclaimer: t('tax.receiptDisclaimer'),
      fileName: `tax-receipt-${transactionNumber}`,
    };
  }
  return {
    title: t('history.receipt.title'),
    heading: t(`history.receipt.headings.${type}`),
    disclaimer: t('history.receipt.disclaimer'),
    fileName: `receipt-${transactionNumber}`,
  };
}
