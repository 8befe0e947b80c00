const LOCAL_NAME = /^([^.]+|.+\.(localhost|local|lan|internal|home\.arpa))$/;
const PRIVATE_IPV4 = /^(0|10|127|169\.254|172\.(1[6-9]|2\d|3[01])|192\.168)(\.\d+)+$/;
const PRIVATE_IPV6 = /^\[(::1?\]|f[cd]\w\w:|fe[89ab]\w:)/;

/** Whether a URL's `hostname` means anything only on one machine or one private network. */
export const isLocalHost = (hostname: string) =>
  hostname.startsWith("[") ? PRIVATE_IPV6.test(hostname) : LOCAL_NAME.test(hostname) || PRIVATE_IPV4.test(hostname);
