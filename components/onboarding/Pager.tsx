import { useEffect, useRef } from 'react';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from './pager-types';

export function Pager({ page, onPageChange, children }: PagerProps) {
  const pager = useRef<PagerView>(null);
  useEffect(() => {
    pager.current?.setPage(page);
  }, [page]);
  return (
    <PagerView
      ref={pager}
      testID="pager"
      style={{ flex: 1 }}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
