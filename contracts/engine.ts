import { z } from 'zod';

export const engineSchema = z.enum(['google', 'bing', 'yandex']);
export type Engine = z.infer<typeof engineSchema>;
export const ENGINES = engineSchema.options;
