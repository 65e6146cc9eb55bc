// The emulators close an idle connection after 5 s. A test that blocks its event loop meanwhile
// would reuse the closed socket and fail, so no connection is kept.
const defaultFetch = global.fetch;
global.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('connection', 'close');
  return defaultFetch(url, { ...options, headers });
};
