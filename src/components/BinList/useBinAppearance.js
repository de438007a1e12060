import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import {
  selectColleagueNames,
  selectCountSummary,
  selectQueuedLineCount,
  selectRecounts,
} from '../../store/binStatus/selectors';
import { isCounted } from '../../store/binStatus/tables';
import { selectBinStock } from '../../store/catalog/selectors';
import { selectUnbookedCountsByBinId } from '../../store/counts/selectors';

function selectBinFacts(state, binId) {
  const colleagueNames = selectColleagueNames(state, binId);
  return {
    unbookedCount: selectUnbookedCountsByBinId(state).get(binId) ?? 0,
    colleagueCount: colleagueNames.length,
    colleagueNames: colleagueNames.join(', '),
    recount: selectRecounts(state, binId)[0],
    summary: selectCountSummary(state, binId),
    isQueued: selectQueuedLineCount(state, binId) > 0,
    itemCount: selectBinStock(state, binId)?.quantities.size ?? null,
  };
}

function describeSummary({ summary, isQueued }, t, formatDateTime) {
  const { countedLineCount, remainingLineCount, countedAt } = summary;
  const progress = {
    countedLineCount,
    lineCount: countedLineCount + remainingLineCount,
  };
  if (isQueued) {
    const text = t('binPicker.queued', progress);
    return { icon: 'clock-outline', tone: 'warning', text };
  }
  if (!isCounted(summary)) {
    const text = t('binPicker.partlyCounted', progress);
    return { icon: 'pencil', tone: 'info', text };
  }
  const time = formatDateTime(countedAt);
  const text =
    countedLineCount === 0
      ? t('binPicker.confirmedEmptyAt', { time })
      : t('binPicker.countedAt', { time });
  return { icon: 'check', tone: 'success', text };
}

function describeContents({ itemCount }, t, label) {
  if (itemCount === null) {
    return label;
  }
  return itemCount === 0
    ? t('binPicker.empty')
    : t('binPicker.itemCount', { count: itemCount });
}

/** Returns the `icon`, `tone` and `text` of what matters most to someone choosing `bin`. */
export function useBinAppearance(bin) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const facts = useSelector(
    state => selectBinFacts(state, bin.id),
    shallowEqual,
  );

  if (facts.unbookedCount > 0) {
    const text = t('binPicker.unbookedCount', { count: facts.unbookedCount });
    return { icon: 'pencil', tone: 'info', text };
  }
  if (facts.colleagueCount > 0) {
    const text = t('binPicker.colleagues', {
      count: facts.colleagueCount,
      names: facts.colleagueNames,
    });
    return { icon: 'account-outline', text };
  }
  if (facts.recount) {
    const text = t('binPicker.askedBy', {
      name: facts.recount.requestedBy,
      time: formatDateTime(facts.recount.requestedAt),
    });
    return { icon: 'flag-outline', tone: 'warning', text };
  }
  return facts.summary
    ? describeSummary(facts, t, formatDateTime)
    : { icon: 'archive-outline', text: describeContents(facts, t, bin.label) };
}
