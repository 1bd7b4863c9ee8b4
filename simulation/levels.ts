// Supply levels in ascending order. An event or action is FAILED while set.
export const FAILED = 0;
export const UNAVAILABLE = 1;
export const STANDBY = 2;
export const OPERATING = 3;
