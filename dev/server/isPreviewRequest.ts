const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface RequestSource {
  socket: { remoteAddress?: string };
  headers: { host?: string; origin?: string };
}

/** True for a request that the preview's own page made on this computer. */
export function isPreviewRequest({ socket, headers: { host = '', origin } }: RequestSource): boolean {
  return (
    // `npm run dev:phone` serves the same Metro configuration to the local network.
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    // Another site can point its own host name at the loopback address.
    LOOPBACK_HOST.test(host) &&
    origin === `http://${host}`
  );
}
