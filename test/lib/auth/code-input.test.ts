import { applyCodeInput } from '@/lib/auth/code-input';

test.each([
  ['appends a typed digit', '123', '1234', '1234'],
  ['removes a deleted digit', '123456', '12345', '12345'],
  ['ignores a letter after a full code', '123456', '123456a', '123456'],
  ['starts a new code with a digit typed after a full one', '123456', '1234567', '7'],
  ['replaces a full code with an autofilled one', '123456', '123456654321', '654321'],
  ['replaces a partial code with a pasted one', '12', '12654 321', '654321'],
])('%s', (_description, currentCode, text, expected) => {
  expect(applyCodeInput(currentCode, text)).toBe(expected);
});
