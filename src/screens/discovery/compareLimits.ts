export const MIN_COMPARED_TURFS = 2;
export const MAX_COMPARED_TURFS = 3;
