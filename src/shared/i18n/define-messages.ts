import type { Localized } from '@/shared/content';

/** Makes the compiler require the same keys in French as in English. */
export function defineMessages<Messages>(messages: {
  en: Messages;
  fr: NoInfer<Messages>;
}): Localized<Messages> {
  return messages;
}
