// Variables are parsed on use, because secrets are absent while the CLI loads the code to deploy it.
import { z } from 'zod';

import { signInMethodSchema, type SignInMethod } from './contracts/signIn.ts';
import { providerNameSchema } from './contracts/users.ts';
import { ApiError } from './http/apiError.ts';

const textSchema = z.string().min(1);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const positiveIntegerSchema = z.coerce.number().int().positive();
const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const SCHEMAS = {
  hashing: z.object({ HASH_SECRET: z.string().min(32) }),
  caller: z.object({
    CALLER_CODES_PER_HOUR: positiveIntegerSchema.default(20),
    CALLER_SIGN_INS_PER_HOUR: positiveIntegerSchema.default(120),
    TRUSTED_PROXY_COUNT: positiveIntegerSchema.default(1),
  }),
  authProviders: z.object({
    AUTH_PROVIDERS: listSchema
      .pipe(z.array(signInMethodSchema.extract(['password', 'google', 'apple'])))
      .default(['password']),
  }),
  emailCode: z.object({ SMTP_FROM: textSchema, SMTP_URL: z.url({ protocol: /^smtps?$/ }) }),
  phoneCode: z.object({ SMS_GATEWAY_URL: httpUrlSchema, SMS_GATEWAY_TOKEN: textSchema }),
  passkey: z.object({ PASSKEY_RP_ID: textSchema, PASSKEY_ORIGINS: textSchema.pipe(listSchema) }),
  ai: z.object({
    AI_PROVIDER_NAME: providerNameSchema,
    // Required: without `baseURL` the openai package sends requests to its default host.
    AI_BASE_URL: httpUrlSchema,
    AI_MODEL: textSchema,
    AI_IDLE_TIMEOUT_MS: positiveIntegerSchema.default(25_000),
    AI_TOKEN_LIMIT_PARAMETER: z
      .enum(['max_completion_tokens', 'max_tokens'])
      .default('max_completion_tokens'),
  }),
  aiCredentials: z.object({ AI_API_KEY: textSchema }),
};

type GroupName = keyof typeof SCHEMAS;
type Environment<Name extends GroupName> = z.infer<(typeof SCHEMAS)[Name]>;

export function isConfigured(groupName: GroupName): boolean {
  return SCHEMAS[groupName].safeParse(process.env).success;
}

/** Returns one group of variables, or throws `notConfigured` with the names of the invalid ones. */
export function readEnvironment<Name extends GroupName>(groupName: Name): Environment<Name> {
  const result = SCHEMAS[groupName].safeParse(process.env);
  if (result.success) return result.data as Environment<Name>;

  const variableNames = result.error.issues.map((issue) => issue.path[0]).join(', ');
  throw new ApiError('notConfigured', { detail: `Missing or invalid: ${variableNames}` });
}

export function listSignInMethods(): SignInMethod[] {
  const customTokenMethods = ['emailCode', 'phoneCode', 'passkey'] as const;
  return [
    ...readEnvironment('authProviders').AUTH_PROVIDERS,
    ...customTokenMethods.filter(isConfigured),
  ];
}
