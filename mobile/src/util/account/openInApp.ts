/** Hands an address over to the installed app. Null here, since this is that app. */
export const openInApp: ((path: string) => void) | null = null;
