/** Runs an `import()`. The card page has to fetch some things first. */
export const loadCode = <Module>(load: () => Promise<Module>): Promise<Module> => load();
