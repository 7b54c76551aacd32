import type { Schemas } from '../../types/api.js';
import type { MovementType } from './movementRepository.js';

export interface Labels {
  columns: string[];
  movementTypes: Record<MovementType, string>;
  taxes: Record<Schemas['TaxType'] | 'fixedPropertyWithCityPlanning', string>;
}

export const LABELS: Record<Schemas['Language'], Labels> = {
  ja: {
    columns: [
      '日付',
      '時刻',
      '種類',
      '取引先',
      '出金額（円）',
      '入金額（円）',
      '口座',
      '取引番号',
      '内容',
      'メモ',
    ],
    movementTypes: {
      payment: 'お支払い',
      transfer: '送金',
      taxPayment: '税金',
      incomingTransfer: '受け取り',
      refund: '返金',
      return: '送金の返却',
    },
    taxes: {
      fixedProperty: '固定資産税',
      cityPlanning: '都市計画税',
      fixedPropertyWithCityPlanning: '固定資産税・都市計画税',
      automobile: '自動車税（種別割）',
      lightVehicle: '軽自動車税（種別割）',
    },
  },
  en: {
    columns: [
      'Date',
      'Time',
      'Type',
      'Name',
      'Paid out (JPY)',
      'Paid in (JPY)',
      'Account',
      'Transaction no.',
      'Details',
      'Memo',
    ],
    movementTypes: {
      payment: 'Payment',
      transfer: 'Transfer',
      taxPayment: 'Tax',
      incomingTransfer: 'Received',
      refund: 'Refund',
      return: 'Returned transfer',
    },
    taxes: {
      fixedProperty: 'Fixed property tax',
      cityPlanning: 'City planning tax',
      fixedPropertyWithCityPlanning: 'Fixed property and city planning tax',
      automobile: 'Automobile tax',
      lightVehicle: 'Light vehicle tax',
    },
  },
};
