import { fetchLaterFiles } from '../card/laterFiles';

export const loadCode = <Module>(load: () => Promise<Module>): Promise<Module> => fetchLaterFiles().then(load);
