/** Remembers what is derived from a value that is never mutated, for as long as that value lives. */

export function cached<Input extends object, Result>(
  derive: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    if (!results.has(input)) results.set(input, derive(input));
    return results.get(input) as Result;
  };
}
