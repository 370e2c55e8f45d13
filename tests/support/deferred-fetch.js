const { setImmediate: waitForImmediate } = require('node:timers/promises');

/**
 * Calls fetch after a full turn of the event loop. Loading a test file blocks the loop for seconds, and fetch would
 * reuse a connection that a server has closed meanwhile. `Connection: close` is no alternative: the Functions emulator
 * forwards it, and can then crash with EPIPE.
 */
exports.deferredFetch = async (url, options) => {
  await waitForImmediate();
  await waitForImmediate();
  return fetch(url, options);
};
