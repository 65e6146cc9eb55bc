/**
 * The emulators close an idle connection after 5 s. A process that blocks its event loop meanwhile
 * would reuse the closed socket and fail.
 */
export function disableKeepAlive(): void {
  const defaultFetch = globalThis.fetch;
  globalThis.fetch = (url, options = {}) => {
    const headers = new Headers(options.headers);
    headers.set('connection', 'close');
    return defaultFetch(url, { ...options, headers });
  };
}
