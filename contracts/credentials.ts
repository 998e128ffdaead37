import { z } from 'zod/v3';

export const MAX_API_KEY_LENGTH = 512;

/** Visible ASCII only, because a token is sent in an HTTP header. */
export const TOKEN_PATTERN = /^[\x21-\x7e]{1,4096}$/;
export const tokenSchema = z.string().regex(TOKEN_PATTERN);

export const googleCredentialsSchema = z.object({
  engine: z.literal('google'),
  accessToken: tokenSchema,
});
export type GoogleCredentials = z.infer<typeof googleCredentialsSchema>;

/** Sent with every search engine call. The functions use them for that call and store nothing. */
export const credentialsSchema = z.discriminatedUnion('engine', [
  googleCredentialsSchema,
  z.object({ engine: z.literal('bing'), apiKey: z.string().min(1).max(MAX_API_KEY_LENGTH) }),
  z.object({ engine: z.literal('yandex'), accessToken: tokenSchema }),
]);
export type Credentials = z.infer<typeof credentialsSchema>;
