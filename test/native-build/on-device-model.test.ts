import { readFileSync } from 'node:fs';

import { getBundlePath } from '../support/native-build';

test.each([
  ['ios', true],
  ['android', false],
])('whether the %s bundle loads Apple’s model is %s', (platform, isExpected) => {
  expect(readFileSync(getBundlePath(platform)).includes('NativeAppleLLM')).toBe(isExpected);
});
