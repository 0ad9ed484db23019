import type { PropsWithChildren } from 'react';

import { AppText } from '../primitives/AppText';
import { Column } from '../primitives/Stack';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
