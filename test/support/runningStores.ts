/** The stop function of each store that the current test has started. */
export const storeStopFunctions = [];

/** `setup.ts` calls this after each test, before the test's server closes. */
export function stopRunningStores() {
  return Promise.all(storeStopFunctions.splice(0).map(stopStore => stopStore()));
}
