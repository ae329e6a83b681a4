import {isIPv6} from 'node:net';

const IPV6_GROUP_COUNT = 8;

/** Returns an IPv4 address unchanged, and the /64 prefix of an IPv6 one: its subscriber chooses the rest. */
export function getNetworkAddress(ipAddress: string): string {
  if (!isIPv6(ipAddress) || ipAddress.includes('.')) {
    return ipAddress;
  }
  const [head, tail = []] = ipAddress.split('::').map(part => part.split(':').filter(Boolean));
  const zeros = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, IPV6_GROUP_COUNT / 2).join(':');
}
