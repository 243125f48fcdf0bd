import { formatBridgeName } from './bridgeName';

test.each([
  ['Stage-MacBook.local', 'Stage MacBook'],
  ['', 'Cuelight Bridge'],
  ['舞'.repeat(30), '舞'.repeat(18)],
])('formatBridgeName(%j) is %j', (hostName, expectedName) => {
  expect(formatBridgeName(hostName)).toBe(expectedName);
});
