import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';

import { useSession } from '@util/account/session';

import QueryProvider from './QueryProvider';

import type { User } from '@quietword/contract';
import type { Account } from '@util/account/openAccount';

interface AccountProviderProps {
    children: ReactNode;
}

export type SignedIn = Account & { user: User };

export const AccountContext = createContext<SignedIn | null>(null);

export default function AccountProvider({ children }: AccountProviderProps): ReactElement {
    const user = useSession((session) => session.user);
    const account = useSession((session) => session.account);
    const signedIn = useMemo(() => user && account && { ...account, user }, [user, account]);

    return (
        <AccountContext value={signedIn}>
            <QueryProvider client={account?.queryClient}>{children}</QueryProvider>
        </AccountContext>
    );
}

export function useOptionalAccount(): SignedIn | null {
    return useContext(AccountContext);
}

/** For screens inside the tabs, which exist only while someone is signed in. */
export function useAccount(): SignedIn {
    const signedIn = useOptionalAccount();
    if (!signedIn) throw new Error('No one is signed in');
    return signedIn;
}
