import { type AppConfig, parseAppConfig } from '@/services/config';

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time. */
export function readAppConfig(): AppConfig {
  return parseAppConfig({
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  });
}
