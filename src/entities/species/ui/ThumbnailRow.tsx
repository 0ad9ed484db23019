import type { PropsWithChildren } from 'react';

import type { Species } from '@/shared/content';
import { Column, Row, useIsNarrowLayout } from '@/shared/ui';

import { SpeciesThumbnail } from './SpeciesThumbnail';

/** The thumbnail beside `children`, or above them where two columns would break words. */
export function ThumbnailRow({ species, children }: PropsWithChildren<{ species: Species }>) {
  const isNarrow = useIsNarrowLayout();
  const Layout = isNarrow ? Column : Row;
  return (
    <Layout gap={isNarrow ? 'sm' : 'md'}>
      <SpeciesThumbnail species={species} />
      <Column isFlexible={!isNarrow} gap="xs">
        {children}
      </Column>
    </Layout>
  );
}
