import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { OffstageProps } from './offstageProps';

/** Waits for a burst of changes to end. */
const LAY_OUT_AFTER_MS = 20;

interface Props extends OffstageProps {
  style?: CSSProperties;
}

/**
 * Holds a page that is out of sight: unpainted and out of the keyboard's reach, but laid out, so
 * that showing it costs only a paint.
 */
export function Offstage({ isHidden, style, children }: Props): ReactElement {
  const box = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const element = box.current;
    if (!isHidden || !element) return;
    let timer: ReturnType<typeof setTimeout>;
    function layOutSoon(): void {
      clearTimeout(timer);
      // A browser lays hidden content out only when it is measured.
      timer = setTimeout(() => element?.firstElementChild?.clientHeight, LAY_OUT_AFTER_MS);
    }
    const changes = new MutationObserver(layOutSoon);
    changes.observe(element, { childList: true, subtree: true });
    layOutSoon();
    return () => {
      clearTimeout(timer);
      changes.disconnect();
    };
  }, [isHidden]);

  return (
    <div ref={box} style={{ ...BOX, ...style, contentVisibility: isHidden ? 'hidden' : 'visible' }}>
      {children}
    </div>
  );
}

const BOX: CSSProperties = {
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};
