import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import { useState } from 'react';

import type { Species } from '@/shared/content';
import { useLanguage, useTranslation } from '@/shared/i18n';
import { createStylesHook, radii, sizes, spacing } from '@/shared/theme';
import {
  AppText,
  BottomSheet,
  IconButton,
  Row,
  SegmentedControl,
  Touchable,
  useBottomClearance
} from '@/shared/ui';

import { getFirstIndexByLetter, type SortOrder } from '../model';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const SORT_ORDERS: SortOrder[] = ['commonName', 'sciName'];

interface LetterIndexProps {
  sortedSpecies: Species[];
  sortOrder: SortOrder;
  onChangeSortOrder: (sortOrder: SortOrder) => void;
  /** Receives the index in `sortedSpecies` of the first species with the chosen initial. */
  onSelectIndex: (index: number) => void;
}

/** A floating button that opens a grid: 26 letters on an edge rail would be under 44 dp each. */
export function LetterIndex({ onChangeSortOrder, onSelectIndex, ...listProps }: LetterIndexProps) {
  const { t } = useTranslation('encyclopedia');
  const styles = useStyles();
  const bottom = useBottomClearance() - spacing.lg;
  const [isOpen, setIsOpen] = useState(false);

  function selectIndex(index: number) {
    setIsOpen(false);
    onSelectIndex(index);
  }

  return (
    <>
      <IconButton
        testID="open-letter-index"
        icon={ArrowDownAZ}
        label={t('letterIndex')}
        color="onAccent"
        fill="accent"
        onPress={() => setIsOpen(true)}
        style={[styles.floatingButton, { bottom }]}
      />
      <BottomSheet isOpen={isOpen} title={t('letterIndex')} onClose={() => setIsOpen(false)}>
        <SegmentedControl
          label={t('sortOrder')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`sortOrders.${value}`) }))}
          value={listProps.sortOrder}
          onChange={onChangeSortOrder}
        />
        <LetterGrid {...listProps} onSelectIndex={selectIndex} />
      </BottomSheet>
    </>
  );
}

function LetterGrid(props: Omit<LetterIndexProps, 'onChangeSortOrder'>) {
  const styles = useStyles();
  const language = useLanguage();
  const firstIndexByLetter = getFirstIndexByLetter(props.sortedSpecies, props.sortOrder, language);
  return (
    <Row isWrapping style={styles.grid}>
      {LETTERS.map((letter) => {
        const index = firstIndexByLetter.get(letter);
        return (
          <Touchable
            key={letter}
            testID={`letter-${letter}`}
            disabled={index === undefined}
            onPress={() => index !== undefined && props.onSelectIndex(index)}
            style={[styles.letter, index !== undefined && styles.availableLetter]}
          >
            <AppText variant="heading">{letter}</AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.mainButton,
    height: sizes.mainButton,
    boxShadow: `0 2px 10px ${colors.shadow}`
  },
  grid: { justifyContent: 'center' },
  letter: {
    width: sizes.mainButton,
    height: sizes.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control
  },
  availableLetter: { backgroundColor: colors.brand }
}));
