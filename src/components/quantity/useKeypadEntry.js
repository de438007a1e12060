import { useRef, useState } from 'react';

/**
 * State with a getter. Several physical keys and a scan can arrive in one event, so a handler
 * needs the latest entry before the next render.
 */
export function useKeypadEntry(initialEntry) {
  const [entry, setRenderedEntry] = useState(initialEntry);
  const latestEntry = useRef(entry);

  function setEntry(newEntry) {
    latestEntry.current = newEntry;
    setRenderedEntry(newEntry);
  }

  return { entry, getEntry: () => latestEntry.current, setEntry };
}
