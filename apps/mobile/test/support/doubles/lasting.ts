const registry = globalThis as { phoneDoubles?: Record<string, unknown> };

/** Made once per test file, so that it outlives `jest.resetModules()` as a phone outlives the app. */
export function lasting<Value>(name: string, create: () => Value): Value {
  registry.phoneDoubles ??= {};
  return (registry.phoneDoubles[name] ??= create()) as Value;
}
