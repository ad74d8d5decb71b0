import ipaddr from 'ipaddr.js';

/** Private networks such as Tailscale use the carriers' range. */
const LOCAL_RANGES = [
  'loopback',
  'private',
  'linkLocal',
  'uniqueLocal',
  'carrierGradeNat',
];
/** A name of one word, or with an ending that is reserved for local use. */
const LOCAL_NAME = /^[^.]+$|\.(localhost|local|internal|home\.arpa)\.?$/;

/** Whether a call to this server would cross the internet unencrypted. */
export function isPublicHttp(serverUrl: string): boolean {
  if (!/^\s*http:/i.test(serverUrl)) return false;
  const host = new URL(serverUrl).hostname
    .replace(/^\[|\]$/g, '')
    .toLowerCase();
  return ipaddr.isValid(host)
    ? !LOCAL_RANGES.includes(ipaddr.process(host).range())
    : !LOCAL_NAME.test(host);
}
