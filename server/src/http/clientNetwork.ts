import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/**
 * Returns the rate limit key of the client: its IPv4 address, or its IPv6 /64
 * network, because one subscriber can use every address of that network.
 */
export function getClientNetwork({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)}/64`;
}
