const { z } = require('zod');

const mapsKeySchema = z
  .string()
  .regex(/^[\w-]*$/, 'Expected a Google Maps API key or no value')
  .default('');

function isOrigin(text, protocols) {
  if (!URL.canParse(text)) return false;
  const { protocol, origin, href } = new URL(text);
  return protocols.includes(protocol) && href === `${origin}/`;
}

/** Returns the build settings in `environment`, or throws an error that names each invalid one. */
function parseBuildSettings(environment) {
  const protocols = environment.NODE_ENV === 'production' ? ['https:'] : ['https:', 'http:'];
  const originMessage = `Expected the server's origin with protocol ${protocols.join(' or ')} and no path, such as https://aftermark.example.gov`;
  const result = z
    .object({
      EXPO_PUBLIC_SERVER_URL: z
        .string(originMessage)
        .refine(text => isOrigin(text, protocols), originMessage),
      EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: mapsKeySchema,
      EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: mapsKeySchema,
      EXPO_PUBLIC_SENTRY_DSN: z
        .string()
        .regex(/^(https:\/\/\w+@\S+\/\d+)?$/, 'Expected https://KEY@HOST/PROJECT_ID or no value')
        .default(''),
    })
    .safeParse(environment);
  if (result.success) return result.data;
  throw new Error(
    `Invalid build settings in mobile/.env or the environment:\n${z.prettifyError(result.error)}`,
  );
}

module.exports = { parseBuildSettings };
