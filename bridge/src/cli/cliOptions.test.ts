import { parseCliOptions } from './cliOptions';

test('the defaults listen on every network at port 21950', () => {
  expect(parseCliOptions([])).toMatchObject({
    host: '0.0.0.0',
    port: 21950,
    shouldOpenWindow: true,
  });
});

test.each([
  [['--host', '127.0.0.1'], { host: '127.0.0.1' }],
  [['--host', 'localhost'], { host: '127.0.0.1' }],
  [['--port', '0'], { port: 0 }],
  [['--midi-output', 'IAC Bus 1'], { midiOutputName: 'IAC Bus 1' }],
  [['--config-directory', 'settings'], { configDirectory: 'settings' }],
  [['--no-open'], { shouldOpenWindow: false }],
  [['-h'], { shouldShowHelp: true }],
])('%j gives %j', (args, expectedOptions) => {
  expect(parseCliOptions(args)).toMatchObject(expectedOptions);
});

test.each([
  [['--port', '65536'], '--port must be 0 to 65535, got "65536"'],
  [['--port', 'abc'], '--port must be 0 to 65535, got "abc"'],
  [['--host', '::1'], '--host must be an IPv4 address, got "::1"'],
  [['--config-directory', ''], '--config-directory must not be empty'],
  [['--prot', '1'], "Unknown option '--prot'"],
])('%j is rejected', (args, expectedMessage) => {
  expect(() => parseCliOptions(args)).toThrow(expectedMessage);
});
