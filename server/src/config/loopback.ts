import type { IncomingHttpHeaders } from 'node:http';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/;
const FORWARDING = /^(forwarded|via|x-forwarded-.*|x-real-ip|x-client-ip|true-client-ip|cf-connecting-ip)$/;

export function isLoopback(hostname: string): boolean {
  return LOOPBACK.test(hostname);
}

/** False for anything that came through a proxy, by another host name or from another site's page. */
export function isFromThisComputer(headers: IncomingHttpHeaders): boolean {
  const addresses = [`http://${headers.host}`, ...(headers.origin === undefined ? [] : [headers.origin])];
  return (
    !Object.keys(headers).some((name) => FORWARDING.test(name)) &&
    addresses.every((address) => isLoopback(URL.parse(address)?.hostname ?? ''))
  );
}
