import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  firebase: z.object({ apiKey: z.string(), projectId: z.string(), appId: z.string() }),
  /** Base URL of the Cloud Functions, without a trailing slash. */
  functionsUrl: z.url(),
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
