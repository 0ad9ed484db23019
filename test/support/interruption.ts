/** `kill` also fails every later call and closes the database, as the end of the process does. */
export const INTERRUPTION_MODES = ['kill', 'failure'] as const;

type InterruptionMode = (typeof INTERRUPTION_MODES)[number];

/** Returns services whose file or SQL call number `callIndex` fails before it has any effect. */
export function injectInterruption(services, mode: InterruptionMode, callIndex: number) {
  const connections = [];
  let callCount = 0;

  function interceptMethods(target: object) {
    const interceptMethod =
      (name: string) =>
      async (...parameters: unknown[]) => {
        const index = callCount++;
        if (index === callIndex || (mode === 'kill' && index > callIndex)) {
          if (mode === 'kill') for (const connection of connections) await connection.close();
          throw new Error(`${name} interrupted at callIndex ${index}`);
        }
        const result = await target[name](...parameters);
        return name === 'openWriter' ? interceptMethods(result) : result;
      };
    return Object.fromEntries(Object.keys(target).map((name) => [name, interceptMethod(name)]));
  }

  return {
    hasInterrupted: () => callCount > callIndex,
    services: {
      ...services,
      fileStore: interceptMethods(services.fileStore),
      async openDatabase(name: string) {
        const connection = await services.openDatabase(name);
        connections.push(connection);
        return interceptMethods(connection);
      }
    }
  };
}

/** Calls `runTrial` with each `callIndex` until it resolves to false: no call was left to interrupt. */
export async function runEveryInterruption(runTrial: (callIndex: number) => Promise<boolean>) {
  let callIndex = 0;
  while (await runTrial(callIndex)) callIndex++;
  expect(callIndex).toBeGreaterThan(3);
}
