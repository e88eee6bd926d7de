/** Build-time addresses. Null means not configured, which never affects the free features. */
export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
}

function parseHttpsUrl(name: string, value: string | undefined): string | null {
  const url = value?.trim();
  if (!url) return null;
  if (!/^https:\/\/[^\s/]\S*$/.test(url)) {
    console.warn(`${name}=${url} is ignored because it is not an https:// URL.`);
    return null;
  }
  return url;
}

/** Builds the production configuration, in which every address must use HTTPS. */
export function parseAppConfig(values: Record<keyof AppConfig, string | undefined>): AppConfig {
  return {
    apiBaseUrl: parseHttpsUrl('apiBaseUrl', values.apiBaseUrl)?.replace(/\/+$/, '') ?? null,
    termsUrl: parseHttpsUrl('termsUrl', values.termsUrl),
    privacyUrl: parseHttpsUrl('privacyUrl', values.privacyUrl),
  };
}
