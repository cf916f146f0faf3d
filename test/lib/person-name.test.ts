import { getInitials } from '@/lib/person-name';

test.each([
  ['Elif', 'E'],
  ['ipek  nur şahin', 'İŞ'],
  ['🌸 Ada', '🌸A'],
])('getInitials of "%s" in Turkish is "%s"', (name, expected) => {
  expect(getInitials(name, 'tr')).toBe(expected);
});
