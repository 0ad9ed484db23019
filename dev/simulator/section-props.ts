import type { Content } from '@/shared/content';

import type { createPreviewServices } from '../preview-services';

/** Sections render outside the app's providers, and unmount when the panel closes. */
export interface SimulatorSectionProps {
  services: ReturnType<typeof createPreviewServices>;
  content: Content;
}
