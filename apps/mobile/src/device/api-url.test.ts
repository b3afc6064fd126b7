import { resolveApiUrl } from './api-url';

function setEnvironment(variables) {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: '', EXPO_PUBLIC_API_PORT: '' }, variables);
}

test.each([
  [{}, 'http://192.168.1.20:3000'],
  [{ EXPO_PUBLIC_API_PORT: '4000' }, 'http://192.168.1.20:4000'],
  [{ EXPO_PUBLIC_API_URL: 'https://api.example/' }, 'https://api.example'],
])('with %j returns %s', (variables, expected) => {
  setEnvironment(variables);

  expect(resolveApiUrl('192.168.1.20')).toBe(expected);
});

test('names the missing variable in a release build', () => {
  setEnvironment({});

  expect(() => resolveApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL must be set');
});
