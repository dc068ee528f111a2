import { aiConnectionSchema, findHost } from './aiConnection';

const VALUES = { provider: 'gemini', baseUrl: 'https://ai.example/v1', model: 'model-1', apiKey: 'key' };

function listInvalidFields(changes: object) {
  const issues = aiConnectionSchema.safeParse({ ...VALUES, ...changes }).error?.issues ?? [];
  return [...new Set(issues.map((issue) => issue.path[0]))];
}

it('trims each field and the trailing slash of baseUrl', () => {
  const values = { ...VALUES, baseUrl: ' https://ai.example/v1/ ', model: ' model-1 ', apiKey: 'key\n' };

  expect(aiConnectionSchema.parse(values)).toEqual(VALUES);
});

it.each([
  '',
  'ai.example/v1',
  'http://ai.example/v1',
  'https://',
  'https:///',
  'https://user:password@ai.example',
  'https://ai.example/v1?key=1',
  'https://ai.example/v1#top',
  'https://ai.example\\other.example',
  'https://ai example',
  'https://аi.example',
  'https://ai.example:port',
])('rejects baseUrl %j', (baseUrl) => {
  expect(listInvalidFields({ baseUrl })).toEqual(['baseUrl']);
});

it.each([
  ['provider', null],
  ['model', ' '],
  ['model', 'two words'],
  ['apiKey', 'key\nX-Header: 1'],
  ['apiKey', 'clé'],
])('rejects %s %j', (name, value) => {
  expect(listInvalidFields({ [name]: value })).toEqual([name]);
});

it.each([
  ['https://AI.Example/v1', 'ai.example'],
  ['https://ai.example:8443/v1', 'ai.example:8443'],
  ['http://ai.example', null],
])('finds the host of %s', (baseUrl, expectedHost) => {
  expect(findHost(baseUrl)).toBe(expectedHost);
});
