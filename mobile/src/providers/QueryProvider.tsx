import { type ReactElement, type ReactNode, useState } from 'react';

import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { createQueryClient } from '@util/queries/queryClient';

export interface QueryProviderProps {
    /** The account's, while someone is signed in. */
    client: QueryClient | undefined;
    children: ReactNode;
}

export default function QueryProvider({ client, children }: QueryProviderProps): ReactElement {
    const [signedOut] = useState(createQueryClient);
    return <QueryClientProvider client={client ?? signedOut}>{children}</QueryClientProvider>;
}
