import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@shared-compliance/contract/fields';
import { IntlMessageFormat } from 'intl-messageformat';
import { catalogueOf } from '../src/mail/translate.js';

const LITERAL = 0;

const argumentsIn = (nodes) =>
  nodes.flatMap(({ type, value, options = {} }) => [
    ...(type !== LITERAL && value ? [value] : []),
    ...Object.values(options).flatMap((option) => argumentsIn(option.value)),
  ]);

const shapeOf = (language) =>
  Object.fromEntries(
    Object.entries(catalogueOf(language)).map(([key, message]) => [
      key,
      new Set(argumentsIn(new IntlMessageFormat(message, language).getAst())),
    ]),
  );

for (const language of LANGUAGES.filter((language) => language !== 'en')) {
  test(`the ${language} catalogue has every English key, with the same arguments`, () =>
    assert.deepEqual(shapeOf(language), shapeOf('en')));
}
