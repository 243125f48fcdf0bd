import { describeNetworkProblem } from './describeNetworkProblem';

const NETWORK = {
  addresses: ['192.0.2.24'],
  port: 21950,
  isLoopbackOnly: false,
  hasAdvertisingFailed: false,
};

test.each([
  [{}, undefined],
  [{ addresses: [] }, 'This computer isn’t on a network'],
  [{ hasAdvertisingFailed: true }, 'Devices may not find this computer by themselves'],
])('describeNetworkProblem with %j has the title %j', (changes, expectedTitle) => {
  expect(describeNetworkProblem({ ...NETWORK, ...changes })?.title).toBe(expectedTitle);
});
