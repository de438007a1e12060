import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { getRowPosition, ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import {
  selectAisles,
  selectDifferences,
  selectProgress,
} from '../../store/countProgress/selectors';
import { loadMoreDifferences } from '../../store/countProgress/slice';
import { AisleRow } from './AisleRow';
import { DifferenceRow } from './DifferenceRow';

const COLLAPSED_AISLE_COUNT = 5;

/** `isCollapsible` hides most aisles at first, so that the section below stays in reach. */
export function useAisleSection({ header, isCollapsible }) {
  const { t } = useTranslation();
  const aisles = useSelector(selectAisles);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasToggle = isCollapsible && aisles.length > COLLAPSED_AISLE_COUNT;
  const data =
    hasToggle && !isExpanded ? aisles.slice(0, COLLAPSED_AISLE_COUNT) : aisles;

  return {
    key: 'aisles',
    data,
    keyExtractor: ({ aisle }) => aisle,
    renderItem: ({ item, index }) => (
      <AisleRow {...item} {...getRowPosition(index, data.length)} />
    ),
    header,
    footer: hasToggle && (
      <Button
        variant="text"
        isCompact
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={
          isExpanded
            ? t('countProgress.showFewerAisles')
            : t('countProgress.showAllAisles', { count: aisles.length })
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
    ),
  };
}

export function useDifferenceSection() {
  const { t } = useTranslation();
  const { lines } = useSelector(selectDifferences);

  return {
    key: 'differences',
    data: lines,
    keyExtractor: ({ binId, itemId }) => `${binId}\n${itemId}`,
    renderItem: ({ item, index }) => (
      <DifferenceRow line={item} {...getRowPosition(index, lines.length)} />
    ),
    header: (
      <SectionTitle>{t('countProgress.largestDifferences')}</SectionTitle>
    ),
    footer: lines.length === 0 ? <NoDifferences /> : <ShowMoreButton />,
  };
}

function NoDifferences() {
  const { t } = useTranslation();
  const hasCounts = useSelector(
    state => selectProgress(state)?.countedLineCount > 0,
  );
  const content = hasCounts
    ? {
        leading: <IconTile icon="check-all" tone="success" />,
        title: t('countProgress.noDifferences'),
        subtitle: t('countProgress.noDifferencesText'),
      }
    : {
        leading: <IconTile icon="clipboard-text-outline" />,
        title: t('countProgress.nothingCounted'),
        subtitle: t('countProgress.nothingCountedText'),
      };

  return <ListRow isFirst isLast {...content} />;
}

function ShowMoreButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { hasMore } = useSelector(selectDifferences);

  return (
    hasMore && (
      <Button
        variant="text"
        isCompact
        icon="chevron-down"
        label={t('countProgress.showMore')}
        onPress={() => dispatch(loadMoreDifferences())}
      />
    )
  );
}
