const cleanupFunctions = [];

/** Runs cleanUp after the current test, before the functions that were registered earlier. */
export function registerCleanup(cleanUp) {
  cleanupFunctions.unshift(cleanUp);
}

/** Runs every function even when one throws, then throws the first error. */
export async function runCleanup() {
  const errors = [];
  for (const cleanUp of cleanupFunctions.splice(0)) {
    try {
      await cleanUp();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
