import { z } from 'zod';

export const LANGUAGES = ['en', 'fr'] as const;
export const COMMON_NAME_LANGUAGES = ['en', 'fr', 'it', 'de', 'es'] as const;

export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case id');
export const textSchema = z.string().trim().min(1);
export const localizedTextSchema = z.strictObject({ en: textSchema, fr: textSchema });

export function createUniqueListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .refine((items) => new Set(items).size === items.length, 'expected no duplicate');
}
