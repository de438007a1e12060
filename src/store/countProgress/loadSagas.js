import {
  all,
  call,
  put,
  select,
  takeLeading,
  throttle,
} from 'redux-saga/effects';

import { serializeError } from '../../api/ApiError';
import {
  fetchCountProgress,
  fetchDifferencePage,
} from '../../api/countProgress';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { callApi } from '../effects';
import { createLock, runWithLock } from '../lock';
import { matchPushEvent } from '../push/actions';
import { runPeriodically } from '../watchers';
import { selectDifferences } from './selectors';
import {
  finishProgressLoad,
  loadMoreDifferences,
  refreshProgress,
  startProgressLoad,
} from './slice';

const PAGE_SIZE = 50;
// The server's limit.
const MAX_PAGE_SIZE = 200;
const MIN_EVENT_REFRESH_INTERVAL_MS = 5 * SECOND_MS;
const POLL_INTERVAL_MS = MINUTE_MS;
const PROGRESS_EVENTS = ['binsChanged', 'countStarted', 'connected'];

/** Extends `firstLines` to `lineCount` lines. A line that moves between two pages is kept once. */
function* fetchDifferences(warehouseId, firstLines, lineCount) {
  const lines = [...firstLines];
  let hasMore = true;
  while (hasMore && lines.length < lineCount) {
    const page = yield call(callApi, fetchDifferencePage, warehouseId, {
      offset: lines.length,
      limit: Math.min(lineCount - lines.length, MAX_PAGE_SIZE),
    });
    lines.push(...page.lines);
    hasMore = page.hasMore;
  }
  const linesById = new Map(lines.map(line => [line.counts[0].id, line]));
  return { lines: [...linesById.values()], hasMore };
}

function* fetchShownData(warehouseId) {
  const { lines } = yield select(selectDifferences);
  const pageCount = Math.max(Math.ceil(lines.length / PAGE_SIZE), 1);
  return yield all({
    progress: call(callApi, fetchCountProgress, warehouseId),
    differences: call(fetchDifferences, warehouseId, [], pageCount * PAGE_SIZE),
  });
}

function* fetchNextPage(warehouseId) {
  const { lines } = yield select(selectDifferences);
  const lineCount = lines.length + PAGE_SIZE;
  return {
    differences: yield call(fetchDifferences, warehouseId, lines, lineCount),
  };
}

function* loadData(fetchData, warehouseId) {
  yield put(startProgressLoad());
  try {
    yield put(finishProgressLoad(yield call(fetchData, warehouseId)));
  } catch (error) {
    yield put(finishProgressLoad({ error: serializeError(error) }));
  }
}

function* requestRefresh() {
  yield put(refreshProgress());
}

export function* syncProgress(warehouseId) {
  const lock = createLock();
  const loadInOrder = fetchData =>
    runWithLock(lock, loadData, fetchData, warehouseId);
  yield takeLeading(loadMoreDifferences, loadInOrder, fetchNextPage);
  yield throttle(
    MIN_EVENT_REFRESH_INTERVAL_MS,
    PROGRESS_EVENTS.map(matchPushEvent),
    requestRefresh,
  );
  function* pollProgress() {
    yield call(loadInOrder, fetchShownData);
    return POLL_INTERVAL_MS;
  }
  yield call(runPeriodically, pollProgress, refreshProgress);
}
