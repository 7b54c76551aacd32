import { searchContacts } from './searchContacts';

const CONTACTS = [
  {
    name: '佐藤 花子',
    phoneticName: 'さとう はなこ',
    addresses: ['090-1234-5678'],
  },
  {
    name: 'Ken',
    phoneticName: '',
    addresses: ['ken@example.com', '080-0000-0000'],
  },
];

test.each(['佐藤花子', 'サトウ', 'ｻﾄｳ', 'はなこ', '０９０１２３４'])(
  'finds a contact by "%s"',
  (searchText) => {
    expect(searchContacts(CONTACTS, searchText)).toEqual([
      { name: '佐藤 花子', address: '090-1234-5678' },
    ]);
  }
);

test('lists every address of a contact whose name matches', () => {
  expect(searchContacts(CONTACTS, 'KEN')).toHaveLength(2);
});
