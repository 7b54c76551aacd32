import type {
  Contact,
  ContactService,
} from '../../src/services/ContactService';
import { FakePermission } from './FakePermission';

/** The sandbox's transfer network knows all of these but the last. */
const CONTACTS: Contact[] = [
  {
    name: '佐藤 花子',
    phoneticName: 'さとう はなこ',
    addresses: ['hanako@example.com'],
  },
  {
    name: '田中 結衣',
    phoneticName: 'たなか ゆい',
    addresses: ['080-1111-0003'],
  },
  {
    name: '山本 健',
    phoneticName: 'やまもと けん',
    addresses: ['ken@example.com'],
  },
  {
    name: '渡辺 翔',
    phoneticName: 'わたなべ しょう',
    addresses: ['+81 70 1111 0004'],
  },
];

export class FakeContactService
  extends FakePermission
  implements ContactService
{
  async listContacts(): Promise<Contact[]> {
    return CONTACTS;
  }
}
