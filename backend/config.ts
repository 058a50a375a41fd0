import { join } from 'node:path';
import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([]);

const origin = z
  .string()
  .refine((text) => URL.parse(text)?.origin === text, 'Use an origin such as https://example.com');

const redirectUri = z
  .string()
  .refine((text) => URL.parse(text)?.href === text && !/[?#]/.test(text), 'Use a whole URL with no query');

const fields = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATA_DIR: z.string().default(join(import.meta.dirname, '.data/embedded')),
  SESSION_SECRET: z.string().min(32).optional(),
  OIDC_ISSUER: z.url({ protocol: /^https?$/ }).optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  REDIRECT_URIS: listOf(redirectUri),
  ALLOWED_ORIGINS: listOf(origin),
  TRUSTED_PROXIES: listOf(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
  RATE_LIMIT: z.coerce.number().int().min(10).default(300),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Config = z.infer<typeof fields>;

function hasSafeIssuer({ OIDC_ISSUER = '', NODE_ENV }: Config): boolean {
  const url = URL.parse(OIDC_ISSUER);
  if (!url) return true;
  return LOOPBACK_HOSTS.includes(url.hostname) ? NODE_ENV !== 'production' : url.protocol === 'https:';
}

const schema = fields
  .refine(hasSafeIssuer, {
    path: ['OIDC_ISSUER'],
    error: 'Use https. An issuer on this machine is allowed only outside production',
  })
  .refine((config) => !config.OIDC_ISSUER || (config.OIDC_CLIENT_ID && config.REDIRECT_URIS.length > 0), {
    path: ['OIDC_ISSUER'],
    error: 'Set OIDC_CLIENT_ID and REDIRECT_URIS too',
  });

/** An empty variable counts as unset. The error names each bad setting, never its value. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!result.success) throw new Error(`Bad settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
