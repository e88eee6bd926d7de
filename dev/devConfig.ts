import type { AppConfig } from '@/services/config';

const DEV_SERVER_PORT = 8000;

/** Points the app at the server that `npm run dev` starts on `hostname`. */
export function createDevConfig(hostname: string): AppConfig {
  return {
    apiBaseUrl: `http://${hostname}:${DEV_SERVER_PORT}`,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  };
}
