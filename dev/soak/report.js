const MAX_EXAMPLES = 2;

function formatName(camelCaseName) {
  return camelCaseName
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/\berp\b/, 'ERP');
}

function printCounts(title, countsByName) {
  console.log(`\n${title}`);
  for (const [name, count] of Object.entries(countsByName)) {
    console.log(`${String(count).padStart(8)}  ${formatName(name)}`);
  }
}

function countByField(records, field) {
  const counts = {};
  for (const record of records) {
    counts[record[field]] = (counts[record[field]] ?? 0) + 1;
  }
  return counts;
}

export function printReport({ entries, movements, faults }, violations) {
  const violationLists = Object.entries(violations);
  for (const [name, records] of violationLists) {
    for (const record of records.slice(0, MAX_EXAMPLES)) {
      console.log(
        `\nExample of ${formatName(name)}: ${JSON.stringify(record)}`,
      );
    }
  }
  printCounts(
    `Bookings entered: ${entries.length}`,
    countByField(entries, 'type'),
  );
  printCounts('Outcomes shown', countByField(entries, 'outcome'));
  printCounts('ERP movements', countByField(movements, 'type'));
  printCounts('Faults', faults.getOccurrenceCounts());
  printCounts(
    'Violations',
    Object.fromEntries(
      violationLists.map(([name, { length }]) => [name, length]),
    ),
  );
  for (const name of faults.listMissingFaults()) {
    console.log(`\nThe fault "${formatName(name)}" never occurred.`);
  }
}
