import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Layout } from '../../../model/layout';
import { PRESET_LAYOUTS } from '../../../model/presets';
import { useAppSelector } from '../../../state/hooks';
import { selectCurrentLayout, selectCustomLayouts } from '../../../state/layoutsSlice';
import { SectionTitle } from '../../../ui/Section';
import { spacing } from '../../../ui/theme';

import { LayoutCard } from './LayoutCard';

const MIN_CARD_WIDTH = 136;
const CARD_GAP = spacing.md;
const GRID_PADDING = spacing.lg;
const INITIAL_ROW_COUNT = 3;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5;

type LayoutGridProps = {
  onSelect: (layout: Layout) => void;
  /** Gives each card an options button. */
  onOpenOptions?: (layout: Layout) => void;
  /** These custom layouts are marked, and the first of them is scrolled into view. */
  newLayoutIds?: ReadonlySet<string>;
  /** Replaces the custom section's title, and is also shown without custom layouts. */
  customHeader?: ReactNode;
};

function splitIntoRows(layouts: readonly Layout[], columnCount: number): Layout[][] {
  return Array.from({ length: Math.ceil(layouts.length / columnCount) }, (_, rowIndex) =>
    layouts.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** A view reports a size of 0 while its screen is hidden; the last visible size is kept. */
function useMeasuredLength(dimension: 'width' | 'height'): [number, (event: LayoutChangeEvent) => void] {
  const [length, setLength] = useState(0);
  function measureLength({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout[dimension] > 0) setLength(layout[dimension]);
  }
  return [length, measureLength];
}

/** The presets, then the custom layouts in virtualized rows. Fills its parent, which must bound its height. */
export function LayoutGrid({
  onSelect,
  onOpenOptions,
  newLayoutIds,
  customHeader,
}: LayoutGridProps): ReactElement {
  const customLayouts = useAppSelector(selectCustomLayouts);
  const currentLayout = useAppSelector(selectCurrentLayout);
  const listRef = useRef<FlatList<Layout[]>>(null);
  const [gridWidth, measureGrid] = useMeasuredLength('width');
  const [headerHeight, measureHeader] = useMeasuredLength('height');
  const [rowHeight, measureRow] = useMeasuredLength('height');

  const widthWithTrailingGap = gridWidth - 2 * GRID_PADDING + CARD_GAP;
  const columnCount = Math.max(1, Math.floor(widthWithTrailingGap / (MIN_CARD_WIDTH + CARD_GAP)));
  const cardWidth = widthWithTrailingGap / columnCount - CARD_GAP;
  const customRows = rowHeight > 0 ? splitIntoRows(customLayouts, columnCount) : [];
  const newRowIndex = customRows.findIndex((row) => row.some(({ id }) => newLayoutIds?.has(id)));

  useEffect(() => {
    if (newRowIndex === -1) return;
    // The native list clamps the offset to its content, which grows only when this render has been mounted.
    const frameId = requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({ index: newRowIndex, viewPosition: 0.5 }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [newLayoutIds, newRowIndex, headerHeight, rowHeight]);

  function renderRow(row: Layout[]): ReactElement {
    return (
      <View style={styles.row}>
        {row.map((layout) => (
          <LayoutCard
            key={layout.id}
            layout={layout}
            width={cardWidth}
            isCurrent={layout.id === currentLayout.id}
            isNew={newLayoutIds?.has(layout.id) ?? false}
            onSelect={onSelect}
            onOpenOptions={onOpenOptions}
          />
        ))}
      </View>
    );
  }

  const header = (
    <View onLayout={measureHeader}>
      <SectionTitle>Presets</SectionTitle>
      {splitIntoRows(PRESET_LAYOUTS, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} onLayout={rowIndex === 0 ? measureRow : undefined}>
          {renderRow(row)}
        </View>
      ))}
      {customHeader ?? (customLayouts.length > 0 && <SectionTitle>Custom</SectionTitle>)}
    </View>
  );

  return (
    <View onLayout={measureGrid} style={styles.grid}>
      {gridWidth > 0 && (
        <FlatList
          ref={listRef}
          data={customRows}
          renderItem={({ item }) => renderRow(item)}
          getItemLayout={(_, index) => ({
            index,
            length: rowHeight,
            offset: headerHeight + index * rowHeight,
          })}
          ListHeaderComponent={header}
          initialNumToRender={INITIAL_ROW_COUNT}
          maxToRenderPerBatch={INITIAL_ROW_COUNT}
          windowSize={RENDER_WINDOW_SIZE}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP },
});
