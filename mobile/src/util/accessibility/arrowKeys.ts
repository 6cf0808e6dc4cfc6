/** A phone moves through controls by itself. */
export function followArrowKeys(): void {}
