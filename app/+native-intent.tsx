const OAUTH_REDIRECT_PATTERN = /^[\w.-]+:\/+oauthredirect\b/;

/** Keeps the router from opening Google's redirect as a page. expo-auth-session handles it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return OAUTH_REDIRECT_PATTERN.test(path) ? null : path;
}
