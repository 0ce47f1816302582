import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { Offstage } from '../common/Offstage.web';
import { PAGES_KEPT, type PagerProps } from './pagerProps';

const STEPS = Array.from({ length: 2 * PAGES_KEPT + 1 }, (_, index) => index - PAGES_KEPT);

/** Three pages in a snapping row, which is put back in the middle after each swipe. */
export function Pager({ page, onSwipe, renderPage }: PagerProps): ReactElement {
  const row = useRef<HTMLDivElement>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  useLayoutEffect(() => {
    const element = row.current;
    if (!element) return;
    // Called before the next paint, and again on a resize or on coming back from another tab.
    const centre = new ResizeObserver(() => element.scrollTo({ left: element.clientWidth }));
    centre.observe(element);
    return () => centre.disconnect();
  }, [page]);

  const followScroll = ({ scrollLeft, clientWidth }: HTMLElement): void => {
    if (clientWidth === 0) return;
    const position = Math.round(scrollLeft / clientWidth);
    const isAtRest = Math.abs(scrollLeft - position * clientWidth) < 2;
    setIsSwiping(!isAtRest);
    if (isAtRest && isSwiping && position !== 1) onSwipe(page + position - 1);
  };

  return (
    <div ref={row} style={ROW} onScroll={({ currentTarget }) => followScroll(currentTarget)}>
      {STEPS.map((step) => {
        const isInRow = Math.abs(step) <= 1;
        const isShown = step === 0 || (isInRow && isSwiping);
        return (
          <Offstage key={page + step} isHidden={!isShown} style={isInRow ? PAGE : NO_ROOM}>
            {renderPage(page + step)}
          </Offstage>
        );
      })}
    </div>
  );
}

const ROW: CSSProperties = {
  flex: 1,
  minHeight: 0,
  display: 'flex',
  overflow: 'auto hidden',
  overscrollBehaviorX: 'contain',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
};
const PAGE: CSSProperties = {
  flex: '0 0 100%',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};
const NO_ROOM: CSSProperties = { flex: '0 0 0' };
