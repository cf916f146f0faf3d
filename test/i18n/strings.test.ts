import { en } from '@/i18n/en';
import { tr } from '@/i18n/tr';

function listPlaceholders(strings, path = '') {
  const text = typeof strings === 'string' ? strings : strings.one && strings.other;
  if (text !== undefined) return [...new Set(text.match(/%\{\w+\}/g))].map((placeholder) => `${path} ${placeholder}`);
  return Object.entries(strings).flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`));
}

test('each Turkish string has the placeholders of its English string', () => {
  expect(listPlaceholders(tr).sort()).toEqual(listPlaceholders(en).sort());
});
