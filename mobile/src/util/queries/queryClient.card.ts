// The card page caches no reads.
const nothing = (): void => undefined;

export const createQueryClient = (): { clear(): void } => ({ clear: nothing });

export const persistQueries = async (): Promise<() => void> => nothing;
