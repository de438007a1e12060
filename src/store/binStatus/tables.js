function isSameSummary(summary, storedSummary) {
  return storedSummary
    ? Object.keys(summary).every(key => summary[key] === storedSummary[key])
    : summary.countedAt === null;
}

/** Returns `summariesByBinId` itself if nothing changes, as after most changes of presence. */
export function mergeSummaries(summariesByBinId, summaries) {
  const changedSummaries = summaries.filter(
    summary => !isSameSummary(summary, summariesByBinId.get(summary.binId)),
  );
  if (changedSummaries.length === 0) {
    return summariesByBinId;
  }
  const mergedSummaries = new Map(summariesByBinId);
  for (const summary of changedSummaries) {
    if (summary.countedAt === null) {
      mergedSummaries.delete(summary.binId);
    } else {
      mergedSummaries.set(summary.binId, summary);
    }
  }
  return mergedSummaries;
}

export function groupByBinId(entries) {
  const groups = new Map();
  for (const entry of entries) {
    if (!groups.has(entry.binId)) {
      groups.set(entry.binId, []);
    }
    groups.get(entry.binId).push(entry);
  }
  return groups;
}

/** `summary` is undefined for a bin of which nothing is counted. */
export function isCounted(summary) {
  return summary?.remainingLineCount === 0;
}
