/**
 * Wraps `fetch` to use each connection once. Loading a test file blocks the event loop for seconds, during which a
 * server can close an idle connection unnoticed.
 */
exports.createSingleUseFetch = (fetch) => (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
};
