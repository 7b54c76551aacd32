import { isIPv6 } from 'node:net';
import type { Request } from 'express';

const IPV6_GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

function parseIpv6Groups(address: string): number[] {
  const [head = [], tail = []] = address
    .split('::')
    .map((part) => part.split(':').map((group) => parseInt(group || '0', 16)));
  const omittedGroupCount = IPV6_GROUP_COUNT - head.length - tail.length;
  return [
    ...head,
    ...Array.from({ length: omittedGroupCount }, () => 0),
    ...tail,
  ];
}

/**
 * Returns the rate limit key of the client: its IPv4 address, or its IPv6 /64
 * network, because one subscriber can use every address of that network.
 */
export function getClientNetwork({ ip = '' }: Pick<Request, 'ip'>): string {
  const address = ip.replace(/^::ffff:(?=\d+\.)/i, '');
  if (!isIPv6(address)) {
    return address;
  }
  const groups = parseIpv6Groups(address).slice(0, NETWORK_GROUP_COUNT);
  return `${groups.map((group) => group.toString(16)).join(':')}::/64`;
}
