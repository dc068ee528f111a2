import { isPreviewRequest } from './isPreviewRequest';

it.each([
  ['127.0.0.1', 'localhost:8081', 'http://localhost:8081', true],
  ['::1', '[::1]:8081', 'http://[::1]:8081', true],
  ['::ffff:127.0.0.1', '127.0.0.1:8081', 'http://127.0.0.1:8081', true],
  ['192.0.2.7', 'localhost:8081', 'http://localhost:8081', false],
  ['127.0.0.1', 'localhost:8081', 'http://localhost:3000', false],
  ['127.0.0.1', 'localhost:8081', 'https://example.com', false],
  ['127.0.0.1', 'localhost:8081', undefined, false],
  ['127.0.0.1', 'localhost.example.com:8081', 'http://localhost.example.com:8081', false],
])('from %s to host %s with origin %s is %s', (remoteAddress, host, origin, expectedResult) => {
  expect(isPreviewRequest({ socket: { remoteAddress }, headers: { host, origin } })).toBe(expectedResult);
});
