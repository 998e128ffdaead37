import { z } from 'zod/v3';

export const languageSchema = z.enum(['en', 'tr']);
export type Language = z.infer<typeof languageSchema>;
