import { ja } from '../../src/i18n/ja';
import { launchApp, pressButton, queryButton } from '../support';

test('Welcome switches the language', async () => {
  await launchApp();

  await pressButton('日本語');

  expect(queryButton(ja.auth.requestCode)).toBeOnTheScreen();
});
