import ipaddr from 'ipaddr.js'

/** Returns the subject of the per-client rate limits: an IPv4 address, or the /64 that one IPv6 subscriber controls. */
export function getClientKey(forwardedAddress: string): string {
  // Some proxies append the client's port, as in 203.0.113.7:4711 or [2001:db8::7]:4711.
  const address = forwardedAddress.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2')
  return ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join('.') : 'unknown'
}
