import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  firebase: z.object({ apiKey: z.string(), projectId: z.string(), appId: z.string() }),
  /** Base URL of the Cloud Functions, without a trailing slash. */
  functionsUrl: z.url(),
  /** The Google OAuth client of each platform that has one. */
  googleClients: z
    .record(z.string(), z.object({ clientId: z.string(), redirectUri: z.string() }))
    .optional(),
  /** The domain that the build is associated with. Without it, passkeys are not offered. */
  passkeyDomain: z.string().optional(),
  /** Overrides of Firebase's default service addresses. */
  endpoints: z
    .object({ authUrl: z.url(), firestoreHost: z.string(), firestorePort: z.number() })
    .optional(),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Returns the values that app.config.js embedded in the build. */
export function readAppConfig(): AppConfig {
  return appConfigSchema.parse(Constants.expoConfig?.extra);
}
