import { listReachableAddresses } from './addresses';

const INTERFACES: Parameters<typeof listReachableAddresses>[1] = {
  lo0: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
  en0: [
    { address: '192.0.2.24', family: 'IPv4', internal: false },
    { address: 'fe80::1', family: 'IPv6', internal: false },
  ],
  en1: [{ address: '198.51.100.7', family: 'IPv4', internal: false }],
};

test.each([
  ['0.0.0.0', ['192.0.2.24', '198.51.100.7']],
  ['192.0.2.24', ['192.0.2.24']],
])('a server on %s is reachable at %j', (host, expectedAddresses) => {
  expect(listReachableAddresses(host, INTERFACES)).toEqual(expectedAddresses);
});
