import path from 'node:path';
import { z } from 'zod';

export const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isPublicOrigin(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, href, origin } = new URL(text);
  const isSecure =
    protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAME.test(hostname));
  return isSecure && href === `${origin}/`;
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  return z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(minimum).max(maximum));
}

const proxyAddressesSchema = z
  .string()
  .transform(text => text.split(',').map(entry => entry.trim()))
  .pipe(z.array(z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])));

/** Each description completes the sentence "NAME must be ...". */
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a URL such as postgres://user:password@host:5432/aftermark'),
  PORT: createIntegerSchema(0, 65_535).describe('a port number up to 65535'),
  PUBLIC_URL: z
    .string()
    .refine(isPublicOrigin)
    .describe('an https URL without a path (http is allowed on loopback only)'),
  MEDIA_DIRECTORY: z.string().describe('the path of the directory that stores photos'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('a URL such as smtp://host:25 or smtps://user:password@host:465'),
  MAIL_FROM: z
    .string()
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/)
    .describe('an address such as "Aftermark <aftermark@example.gov>"'),
  HOST: z
    .union([z.ipv6(), z.hostname()])
    .optional()
    .describe('the IP address or host name to listen on'),
  DATABASE_POOL_SIZE: createIntegerSchema(4, 1_000).default(20).describe('from 4 to 1000'),
  TRUST_PROXY: z
    .union([createIntegerSchema(0, 10), proxyAddressesSchema])
    .default(0)
    .describe('the number of reverse proxies, or a comma-separated list of their addresses'),
  MAP_TILE_URL: z
    .url({ protocol: /^https?$/ })
    .refine(url => ['{z}', '{x}', '{y}'].every(placeholder => url.includes(placeholder)))
    .optional()
    .describe('a URL template such as https://tiles.example.gov/{z}/{x}/{y}.png'),
  APP_DOWNLOAD_URL: z
    .url({ protocol: /^https$/ })
    .optional()
    .describe('the https URL of the page where members get the phone app'),
});

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  /** The address to listen on; every interface when absent. */
  host?: string;
  port: number;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  mediaDirectory: string;
  smtpUrl: string;
  mailFrom: string;
  /** The value of Express's `trust proxy` setting. */
  trustProxy: number | string[];
  mapTileUrl?: string;
  appDownloadUrl?: string;
}

type Environment = Record<string, string | undefined>;

/** The error names each invalid variable but not its value, which may contain a password. */
function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, environment[name]?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const invalidNames = new Set(result.error.issues.map(issue => String(issue.path[0])));
  const messages = [...invalidNames].map(
    name =>
      `${name} is ${values[name] ? 'invalid' : 'not set'}: it must be ${schema.shape[name].description}.`,
  );
  throw new Error(messages.join('\n'));
}

export function parseSettings(environment: Environment): Settings {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    mediaDirectory: path.resolve(values.MEDIA_DIRECTORY),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    trustProxy: values.TRUST_PROXY,
    mapTileUrl: values.MAP_TILE_URL,
    appDownloadUrl: values.APP_DOWNLOAD_URL,
  };
}

/** Parses one variable, for CLI commands that do not need the others. */
export function parseSetting(
  name: 'DATABASE_URL' | 'PUBLIC_URL',
  environment: Environment,
): string {
  const schema = z.object({ [name]: environmentSchema.shape[name] });
  return parseEnvironment(schema, environment)[name]!;
}
