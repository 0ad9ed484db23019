import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { FOREST, StandSwatch, type LineStyle } from '@/entities/forest';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { AppText, Row, Section, useIsNarrowLayout } from '@/shared/ui';

import { MAP_COLORS } from './map-colors';

const { legend, statistics } = FOREST;
const LINE_STYLES = {
  ...legend.paths,
  ...legend.lines,
  walk: { color: MAP_COLORS.danger, width: 4, casingColor: MAP_COLORS.surface }
};
const LINE_NAMES = Object.keys(LINE_STYLES) as (keyof typeof LINE_STYLES)[];
const LINE_PATH = 'M4 12H32';

export function LegendKeys() {
  const { t } = useTranslation(['map', 'forest']);
  return (
    <>
      <Section title={t('legend.stands')}>
        <Row isWrapping>
          {statistics.treeGroups.map(({ treeGroup }) => (
            <LegendKey key={treeGroup} label={t(`forest:stands.${treeGroup}`)}>
              <StandSwatch treeGroup={treeGroup} />
            </LegendKey>
          ))}
        </Row>
      </Section>
      <Section title={t('legend.symbols')}>
        <Row isWrapping>
          <LegendKey label={t('legend.junction')}>
            <SymbolSwatch>
              <Circle cx={18} cy={12} r={4} fill={legend.junction} />
            </SymbolSwatch>
          </LegendKey>
          {LINE_NAMES.map((name) => (
            <LegendKey key={name} label={t(`legend.lines.${name}`)}>
              <LineSwatch {...LINE_STYLES[name]} />
            </LegendKey>
          ))}
        </Row>
      </Section>
    </>
  );
}

function LegendKey({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row style={useIsNarrowLayout() ? styles.fullWidth : styles.halfWidth}>
      {children}
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

function SymbolSwatch({ children }: PropsWithChildren) {
  return (
    <Svg width={36} height={24}>
      <Rect width={36} height={24} rx={spacing.sm} fill={legend.background} />
      {children}
    </Svg>
  );
}

function LineSwatch({ color, width, casingColor, dash }: LineStyle) {
  return (
    <SymbolSwatch>
      {casingColor && <Path d={LINE_PATH} stroke={casingColor} strokeWidth={width + 2} />}
      <Path
        d={LINE_PATH}
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dash}
        strokeLinecap={casingColor ? 'butt' : 'round'}
      />
    </SymbolSwatch>
  );
}

const styles = StyleSheet.create({
  halfWidth: { width: '48%' },
  fullWidth: { width: '100%' },
  label: { flex: 1 }
});
