/** The only source of the current time. Queries take it as a parameter and never call SQL `now()`. */
export type Clock = { now: () => Date };

export const systemClock: Clock = { now: () => new Date() };
