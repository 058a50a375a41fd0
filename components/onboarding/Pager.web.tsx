import type { PagerProps } from './pager-types';

/** react-native-pager-view has no browser build. Here the buttons alone turn the pages. */
export function Pager({ page, children }: PagerProps) {
  return children[page];
}
