import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { PAGES_KEPT, type PagerProps } from './pagerProps';

/** The native pager flickers if its pages shift, so it gets a long fixed row of mostly empty ones. */
const REACH = 30;
const POSITIONS = Array.from({ length: 2 * REACH + 1 }, (_, position) => position);

export function Pager({ page, onSwipe, renderPage }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const [middle, setMiddle] = useState(page);
  if (Math.abs(page - middle) >= REACH) setMiddle(page);
  const first = middle - REACH;

  const nativePage = useRef(page);
  // Pages set from here are reported like swipes, and late enough to undo a second quick tap.
  const echoes = useRef(new Set<number>());
  useLayoutEffect(() => {
    if (nativePage.current === page) return;
    nativePage.current = page;
    echoes.current.add(page);
    pager.current?.setPageWithoutAnimation(page - first);
  }, [page, first]);

  return (
    <PagerView
      key={middle}
      ref={pager}
      initialPage={REACH}
      style={styles.fill}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') echoes.current.clear();
      }}
      onPageSelected={({ nativeEvent }) => {
        const landed = first + nativeEvent.position;
        if (echoes.current.delete(landed) || landed === nativePage.current) return;
        nativePage.current = landed;
        onSwipe(landed);
      }}
    >
      {POSITIONS.map((position) => (
        <View key={position} collapsable={false} aria-hidden={first + position !== page}>
          {Math.abs(first + position - page) <= PAGES_KEPT && renderPage(first + position)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
