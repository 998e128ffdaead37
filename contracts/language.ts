import { z } from 'zod';

export const languageSchema = z.enum(['en', 'tr']);
export type Language = z.infer<typeof languageSchema>;
