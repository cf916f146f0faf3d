import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Returns the rate limit key of `ipAddress`. An IPv6 subscriber controls a whole /64, so that is one client. */
export function getClientKey(ipAddress = 'unknown'): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.process(ipAddress);
  return address.toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
