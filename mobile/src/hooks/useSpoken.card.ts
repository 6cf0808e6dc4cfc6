/** Browsers read `role='alert'` and `role='status'` by themselves. */
export function useSpoken(): void {}
