export const FREE_SCANS_PER_DAY = 5;
/** How many of the newest scans a free user can see. Older ones are hidden, never deleted. */
export const FREE_HISTORY_SIZE = 10;

/** For the sentences that quote them. */
export const FREE_LIMITS = { scans: FREE_SCANS_PER_DAY, history: FREE_HISTORY_SIZE };
