import { z } from 'zod';

export interface ServerSettings {
  port: number;
  host: string;
  /** Without a trailing slash. */
  publicUrl: string;
  authSecret: string;
  mediaDirectory: string;
  trustProxyHops: number;
  moderationEmail: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
  userRequestsPerMinute: number;
  signInRequestsPerMinute: number;
}

export interface ProductionConfig {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  pushGatewayUrl?: string;
  pushGatewayToken?: string;
  settings: ServerSettings;
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const environmentSchema = z.object({
  DATABASE_URL: z.string('is required'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an email address'),
  AUTH_SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
  PUBLIC_URL: httpUrlSchema,
  MEDIA_DIRECTORY: z.string('is required'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  HOST: z.string().default('0.0.0.0'),
  TRUST_PROXY_HOPS: z.coerce.number('must be a non-negative integer').int().min(0).default(0),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  PUSH_GATEWAY_TOKEN: z.string().optional(),
  MODERATION_EMAIL: z.string().includes('@', 'must contain an email address').optional(),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
});

/** Reduces `Name <address>` to the address. */
function removeDisplayName(mailbox: string): string {
  return /<(.+)>/.exec(mailbox)?.[1] ?? mailbox;
}

/** Values are trimmed, and an empty variable counts as unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): ProductionConfig {
  const entries = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const messages = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid environment: ${messages.join('; ')}`);
  }

  const environment = result.data;
  return {
    databaseUrl: environment.DATABASE_URL,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    pushGatewayUrl: environment.PUSH_GATEWAY_URL,
    pushGatewayToken: environment.PUSH_GATEWAY_TOKEN,
    settings: {
      port: environment.PORT,
      host: environment.HOST,
      publicUrl: environment.PUBLIC_URL.replace(/\/+$/, ''),
      authSecret: environment.AUTH_SECRET,
      mediaDirectory: environment.MEDIA_DIRECTORY,
      trustProxyHops: environment.TRUST_PROXY_HOPS,
      moderationEmail: removeDisplayName(environment.MODERATION_EMAIL ?? environment.MAIL_FROM),
      appStoreUrl: environment.APP_STORE_URL,
      playStoreUrl: environment.PLAY_STORE_URL,
      // Scrolling through a large album requests one thumbnail per photo.
      userRequestsPerMinute: 3000,
      // The 100 people of a walk can sign in together from one IP address.
      signInRequestsPerMinute: 300,
    },
  };
}
