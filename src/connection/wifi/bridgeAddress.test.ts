import { parseBridgeAddress } from './bridgeAddress';

test.each([
  ['192.0.2.20', '192.0.2.20', 21950],
  [' 192.0.2.20:5000 ', '192.0.2.20', 5000],
  ['ws://192.0.2.20:5000/', '192.0.2.20', 5000],
  ['Stage-MacBook.local.', 'stage-macbook.local', 21950],
])('parseBridgeAddress reads %j', (text, host, port) => {
  expect(parseBridgeAddress(text)).toMatchObject({ host, port });
});

test.each([
  '',
  '192.0.2',
  '192.0.2.256',
  '192.0.2.020',
  '192.0.2.20.5',
  '192,0,2,20',
  '192.0.2.20:0',
  '192.0.2.20:65536',
  'stage..local',
  'Stage MacBook',
  'user@192.0.2.20',
  '192.0.2.20/path',
])('parseBridgeAddress rejects %j', (text) => {
  expect(parseBridgeAddress(text)).toBeNull();
});
