import { parseAppConfig } from './config';

const parseApiBaseUrl = (apiBaseUrl: string | undefined) =>
  parseAppConfig({ apiBaseUrl, termsUrl: undefined, privacyUrl: undefined }).apiBaseUrl;

it('accepts an HTTPS address and removes its trailing slash', () => {
  expect(parseApiBaseUrl('https://api.example.com/v1/')).toBe('https://api.example.com/v1');
});

it('returns null for a missing address', () => {
  expect(parseApiBaseUrl(undefined)).toBeNull();
});

it('rejects an HTTP address with a warning', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  expect(parseApiBaseUrl('http://api.example.com')).toBeNull();
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('apiBaseUrl=http://api.example.com'));
  warn.mockRestore();
});
