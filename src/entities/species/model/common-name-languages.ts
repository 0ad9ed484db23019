import type { CommonNameLanguage } from '@/shared/content';

export const COMMON_NAME_LANGUAGES: CommonNameLanguage[] = ['en', 'fr', 'it', 'de', 'es'];
