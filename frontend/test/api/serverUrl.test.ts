import {parseServerUrl} from '../../api/serverUrl';

test('a release build accepts an HTTPS server', () => {
  expect(parseServerUrl('https://api.kushalam.example/')).toBe(
    'https://api.kushalam.example',
  );
});

test.each(['http://api.kushalam.example', undefined])(
  'a release build refuses the server URL %s',
  url => {
    expect(() => parseServerUrl(url)).toThrow('https:// URL');
  },
);
