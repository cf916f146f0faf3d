/** Caches `compute` by argument identity. The argument must be immutable. */
export function memoizeByIdentity<Input extends object, Output extends object>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    const cachedOutput = cache.get(input);
    if (cachedOutput) return cachedOutput;
    const output = compute(input);
    cache.set(input, output);
    return output;
  };
}
