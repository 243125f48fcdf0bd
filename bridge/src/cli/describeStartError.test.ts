import { describeStartError } from './describeStartError';

test.each([
  ['EADDRNOTAVAIL', 'Leave out --host'],
  ['ERR_PARSE_ARGS_UNEXPECTED_POSITIONAL', 'Put a name with spaces in quotes'],
  ['ERR_PARSE_ARGS_UNKNOWN_OPTION', 'Run it with --help'],
])('error code %s gets the advice %j', (code, expectedAdvice) => {
  const error = Object.assign(new Error('start failed'), { code });

  expect(describeStartError(error)).toContain(expectedAdvice);
});
