import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { CatalogProgress } from '../../components/CatalogProgress';
import { useLayout } from '../../hooks/useLayout';
import { CameraPanel } from '../../scanner/CameraPanel';
import { selectRowItemIds } from '../../store/counts/binSelectors';
import { selectCurrentBinId } from '../../store/warehouses/selectors';
import { BinFinishedCard } from './BinFinishedCard';
import { BinNotice } from './BinNotice';
import { CrewNotices } from './CrewNotices';
import { LineFilters } from './LineFilters';
import { LineList } from './LineList';
import { NoLines, NoMatchingLines } from './NoLines';
import { ScanAnnouncer } from './ScanAnnouncer';

/** The camera or the filters, then the lines. Notices go below them, where they move no row. */
export function BinContent({ isCameraOpen, onCloseCamera }) {
  const { isTablet } = useLayout();
  const binId = useSelector(selectCurrentBinId);
  const hasLines = useSelector(state => selectRowItemIds(state).length > 0);
  const [selectedFilter, setSelectedFilter] = useState('all');
  const hasFilters = hasLines && (isTablet || !isCameraOpen);
  const filter = hasFilters ? selectedFilter : 'all';

  useEffect(() => setSelectedFilter('all'), [binId]);

  return (
    <>
      {isCameraOpen && <CameraPanel onClose={onCloseCamera} />}
      {hasFilters && (
        <LineFilters filter={filter} onSelect={setSelectedFilter} />
      )}
      {/* A new key starts each bin and each filter at the top. */}
      <LineList
        key={`${binId} ${filter}`}
        filter={filter}
        emptyState={
          hasLines ? <NoMatchingLines filter={filter} /> : <NoLines />
        }
      />
      <BinFinishedCard />
      <CrewNotices binId={binId} />
      {hasLines && <BinNotice />}
      <CatalogProgress />
      <ScanAnnouncer />
    </>
  );
}
