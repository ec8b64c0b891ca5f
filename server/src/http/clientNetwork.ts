import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

/** The subject of a limit by address: an IPv4 address, or the /64 prefix that one IPv6 client controls. */
export function getClientNetwork({ip = ''}: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
