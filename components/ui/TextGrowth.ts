import { createContext } from 'react';

/** The most that the system's text size may enlarge the text inside. */
export const TextGrowth = createContext(Infinity);

/** For bars, which do not scroll and must leave room for the content. */
export const BAR_GROWTH = 1.3;
