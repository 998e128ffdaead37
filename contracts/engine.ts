import { z } from 'zod/v3';

export const engineSchema = z.enum(['google', 'bing', 'yandex']);
export type Engine = z.infer<typeof engineSchema>;
export const ENGINES = engineSchema.options;

/** Brand names, the same in every language. */
export const ENGINE_NAMES: Record<Engine, string> = {
  google: 'Google',
  bing: 'Bing',
  yandex: 'Yandex',
};
