import type { Request } from 'firebase-functions/https';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the caller's IPv4 address, or the /64 prefix of an IPv6 one, since one subscriber has that range. */
export function getClientNetwork(request: Request): string {
  // Google's front end appends the peer's address. `request.ip` is the first entry, which the client can choose.
  const address = request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.socket.remoteAddress ?? '';
  if (address.includes('.')) return address;

  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array.from({ length: IPV6_GROUP_COUNT - head.length - tail.length }, () => '0');
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
