import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { en } from '../src/i18n/en';
import { ja } from '../src/i18n/ja';

const SOURCE_DIRECTORY = join(__dirname, '../src');

/** Japanese names a fiscal year by its era. The caller passes both placeholders. */
const KEYS_WITH_DIFFERENT_PLACEHOLDERS = ['tax.fiscalYear'];

function flattenTranslations(
  translations: object,
  keyPrefix = ''
): [key: string, text: string][] {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenTranslations(value, `${keyPrefix}${name}.`)
  );
}

function readSourceText(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test|\.d)\.tsx?$/.test(path))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
}

/** Returns a pattern for each template literal such as `tabs.${name}`. */
function listTemplatePatterns(sourceText: string): RegExp[] {
  const templates = sourceText.match(/(?<=`)\w+\.[\w.]*\$\{[^`]*(?=`)/g) ?? [];
  return templates.map(
    (template) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '\\w+')}$`)
  );
}

function listPlaceholders(text = ''): string[] {
  return [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
}

test('the source uses every translation key', () => {
  const sourceText = readSourceText();
  const templatePatterns = listTemplatePatterns(sourceText);

  const unusedKeys = flattenTranslations(ja)
    .map(([key]) => key)
    .filter(
      (key) =>
        !sourceText.includes(`'${key}'`) &&
        !templatePatterns.some((pattern) => pattern.test(key))
    );

  expect(unusedKeys).toEqual([]);
});

test('both languages use the same placeholders', () => {
  const englishTexts = new Map(flattenTranslations(en));

  const differingKeys = flattenTranslations(ja)
    .filter(
      ([key, text]) =>
        listPlaceholders(text).join() !==
        listPlaceholders(englishTexts.get(key)).join()
    )
    .map(([key]) => key);

  expect(differingKeys).toEqual(KEYS_WITH_DIFFERENT_PLACEHOLDERS);
});
