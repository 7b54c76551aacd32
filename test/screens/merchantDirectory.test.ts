import { screen } from '@testing-library/react-native';
import { createListedMerchant } from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  fillField,
  getButton,
  launchSignedIn,
  pressButton,
  queryAlert,
  queryButton,
  selectOption,
  services,
} from '../support';

const TYPING_PAUSE_MS = 500;

const cafe = createListedMerchant({ storeName: 'Komorebi', isNew: true });
const bookstore = createListedMerchant({
  storeName: 'Aoba',
  category: 'books',
});

async function openDirectory(merchants = [cafe, bookstore]) {
  api.state.listedMerchants = merchants;
  await launchSignedIn();
  await pressButton(en.merchants.shortTitle);
}

async function searchFor(text: string) {
  await fillField(en.merchants.searchLabel, text);
  await advanceTime(TYPING_PAUSE_MS);
}

function listSentQueries() {
  return api.listRequests('GET /merchants').map(({ query }) => query.query);
}

test('the directory opens before the identity is approved', async () => {
  api.state.user.kycStatus = 'pending';

  await openDirectory();

  expect(screen.getByText('Komorebi')).toBeOnTheScreen();
});

test('only a new store is marked', async () => {
  await openDirectory();

  expect(getButton(/Komorebi/)).toHaveTextContent(/New/);
  expect(getButton(/Aoba/)).not.toHaveTextContent(/New/);
});

test('a search is sent once, when typing pauses', async () => {
  await openDirectory();

  await fillField(en.merchants.searchLabel, 'Ao');
  await searchFor('Aoba ');

  expect(listSentQueries()).toEqual(['', 'Aoba']);
});

test('a pasted text is cut to the length that the API accepts', async () => {
  await openDirectory();

  await searchFor('𠮷'.repeat(101));

  expect(listSentQueries()).toEqual(['', '𠮷'.repeat(100)]);
});

test('a category hides the other stores', async () => {
  await openDirectory();

  await selectOption(en.merchants.categories.books);

  expect(screen.getByText('Aoba')).toBeOnTheScreen();
  expect(screen.queryByText('Komorebi')).toBeNull();
});

test('a search without a match leads back to all stores', async () => {
  await openDirectory();
  await selectOption(en.merchants.categories.books);
  await searchFor('Sushi');

  await pressButton(en.merchants.showAll);

  expect(screen.getByText('Komorebi')).toBeOnTheScreen();
});

test('a store opens its address in the map app', async () => {
  await openDirectory();

  await pressButton(/Komorebi/);

  expect(services.maps.openedAddresses).toEqual([cafe.address]);
});

test('a phone without a map app is told so', async () => {
  services.maps.isInstalled = false;
  await openDirectory();

  await pressButton(/Komorebi/);

  expect(queryAlert(en.merchants.mapUnavailable)).toBeOnTheScreen();
});

test('a store without an address offers no map', async () => {
  await openDirectory([{ ...cafe, address: null }]);

  expect(screen.getByText('Komorebi')).toBeOnTheScreen();
  expect(queryButton(/Komorebi/)).toBeNull();
});
