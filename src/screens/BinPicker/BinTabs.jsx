import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { BinList } from '../../components/BinList/BinList';
import { BinRows } from '../../components/BinList/BinRows';
import { EmptyState } from '../../components/EmptyState';
import { Tabs } from '../../components/Tabs';
import {
  selectFlaggedBins,
  selectUncountedBins,
} from '../../store/binStatus/selectors';
import { selectBinsById } from '../../store/catalog/selectors';

/** The bins under the tabs All, To count and Recount. A search always covers all bins. */
export function BinTabs({ onSelect }) {
  const { t } = useTranslation();
  const [tabKey, setTabKey] = useState('all');
  const binCount = useSelector(state => selectBinsById(state).size);
  const filters = {
    toCount: {
      label: t('binPicker.toCount'),
      bins: useSelector(selectUncountedBins),
      emptyTitle: t('binPicker.allCounted'),
      emptyText: t('binPicker.allCountedText'),
    },
    recount: {
      label: t('binPicker.recount'),
      bins: useSelector(selectFlaggedBins, shallowEqual),
      emptyTitle: t('binPicker.noRecounts'),
      emptyText: t('binPicker.noRecountsText'),
    },
  };
  const tabs = [
    { key: 'all', label: t('binPicker.all'), count: binCount },
    ...Object.entries(filters).map(([key, { label, bins }]) => ({
      key,
      label,
      count: bins.length,
    })),
  ];

  return (
    <>
      {binCount > 0 && (
        <Tabs tabs={tabs} selectedKey={tabKey} onSelect={setTabKey} />
      )}
      <BinList onSelect={onSelect}>
        {tabKey !== 'all' && (
          <FilteredBins key={tabKey} onSelect={onSelect} {...filters[tabKey]} />
        )}
      </BinList>
    </>
  );
}

function FilteredBins({ bins, emptyTitle, emptyText, onSelect }) {
  return bins.length === 0 ? (
    <EmptyState
      icon="check-all"
      tone="success"
      title={emptyTitle}
      text={emptyText}
    />
  ) : (
    <BinRows bins={bins} onSelect={onSelect} />
  );
}
