import type { Content } from '@/shared/content';

// Metro inlines the variable and drops the other branch, so a build holds one edition.
export const { content }: { content: Content } =
  process.env.EXPO_PUBLIC_EDITION === 'full'
    ? require('./generated/full')
    : require('./generated/lite');
