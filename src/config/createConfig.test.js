import { createConfig } from './createConfig';

test.each(['http://api.example.com', 'api.example.com', 'https://', undefined])(
  'refuses the server address %s',
  serverUrl => {
    expect(() => createConfig({ serverUrl })).toThrow('https://');
  },
);

test('removes a trailing slash from the server address', () => {
  const config = createConfig({ serverUrl: 'https://api.example.com/' });

  expect(config.serverUrl).toBe('https://api.example.com');
});
