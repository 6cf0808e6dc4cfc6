/** The card page mounts one screen at a time. */
export const useIsInFront = (): boolean => true;
