import { getDeviceName } from './deviceName';

test.each([
  ['Keys tablet', 'Pixel Tablet', 'Keys tablet'],
  ['iPad', 'iPad Pro 11-inch', 'iPad Pro 11-inch'],
  ['iPhone', null, 'iPhone'],
  [null, 'Pixel Tablet', 'Pixel Tablet'],
  ['', null, 'Cuelight'],
])('device name %p with model %p gives %p', (deviceName, modelName, expectedName) => {
  expect(getDeviceName({ deviceName, modelName })).toBe(expectedName);
});
