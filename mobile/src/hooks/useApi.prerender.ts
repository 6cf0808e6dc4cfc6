/** On the server, nothing is fetched and no session exists. */
export const useRefresh = () => (): void => undefined;
