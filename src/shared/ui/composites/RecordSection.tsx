import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { useTranslation } from '@/shared/i18n';

import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { useAnnouncement } from '../primitives/use-announcement';
import { Section } from './Section';

const EXPANSION_STEP = 24;

interface RecordSectionProps<Item> extends PropsWithChildren {
  title: string;
  query: { currentData?: Item[]; isError: boolean; refetch: () => unknown };
  initialCount: number;
  renderItems: (items: Item[]) => ReactNode;
  /** Omits the section while it has no records. */
  isHiddenWhenEmpty?: boolean;
}

/** The user's records inside a scrolling screen, a few at first. `children` follow them. */
export function RecordSection<Item>(props: RecordSectionProps<Item>) {
  const { t } = useTranslation(['records', 'common']);
  const [visibleCount, setVisibleCount] = useState(props.initialCount);
  const { currentData: items = [], isError, refetch } = props.query;
  useAnnouncement(isError ? t('common:readFailed') : undefined);
  if (props.isHiddenWhenEmpty && items.length === 0 && !isError) return null;
  return (
    <Section title={props.title}>
      {isError && (
        <>
          <AppText role="alert" color="danger">
            {t('common:readFailed')}
          </AppText>
          <Button isCompact variant="outlined" label={t('common:retry')} onPress={refetch} />
        </>
      )}
      {items.length > 0 && props.renderItems(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          isCompact
          variant="plain"
          label={t('showMore', { count: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + EXPANSION_STEP)}
        />
      )}
      {props.children}
    </Section>
  );
}
