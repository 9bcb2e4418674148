export type Cleanup = ReturnType<typeof createCleanup>;

/** Undoes steps in the reverse of their order. A step that fails does not hold up the rest. */
export function createCleanup() {
  const steps: (() => unknown)[] = [];
  return {
    add: (step: () => unknown) => void steps.unshift(step),
    run: async () => {
      const errors: unknown[] = [];
      for (const step of steps.splice(0)) {
        try {
          await step();
        } catch (error) {
          errors.push(error);
        }
      }
      if (errors.length) throw errors[0];
    },
  };
}
