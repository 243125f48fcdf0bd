import { getIncomingLinkPath } from './incomingLink';

test.each([
  ['file:///Inbox/My%20Tour.json', '/import?url=file%3A%2F%2F%2FInbox%2FMy%2520Tour.json'],
  ['content://downloads/7', '/import?url=content%3A%2F%2Fdownloads%2F7'],
])('the file URL %s opens the import route', (url, expectedPath) => {
  expect(getIncomingLinkPath(url, false)).toBe(expectedPath);
});

test('another link is followed at launch', () => {
  expect(getIncomingLinkPath('cuelight://settings', true)).toBe('cuelight://settings');
});

test('another link is ignored while the app is running', () => {
  expect(getIncomingLinkPath('cuelight://project/7', false)).toBeNull();
});
