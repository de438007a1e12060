import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsMotionReduced } from '../../store/device/selectors';

/**
 * Scrolls a list as little as needed to show its content from `top` to `top + height`, whenever
 * that range, the list's size or `trigger` changes. `top` is null if there is nothing to show.
 * Returns props for the list.
 */
export function useScrollIntoView({ top, height, trigger }) {
  const list = useRef(null);
  const scrollOffset = useRef(0);
  const [listHeight, setListHeight] = useState(0);
  const isMotionReduced = useSelector(selectIsMotionReduced);

  useEffect(() => {
    if (top === null || listHeight === 0) {
      return undefined;
    }
    // After one frame, the native list has the size that a new last row needs.
    const frame = requestAnimationFrame(() => {
      const minOffset = top + height - listHeight;
      const offset = Math.min(top, Math.max(minOffset, scrollOffset.current));
      const distance = Math.abs(offset - scrollOffset.current);
      // A distance of 0 still ends an animation that is running towards another row.
      list.current.scrollToOffset({
        offset,
        animated: !isMotionReduced && distance > 0 && distance < listHeight,
      });
    });
    return () => cancelAnimationFrame(frame);
  }, [top, height, trigger, listHeight, isMotionReduced]);

  return {
    ref: list,
    scrollEventThrottle: 16,
    onLayout: event => setListHeight(event.nativeEvent.layout.height),
    onScroll(event) {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
