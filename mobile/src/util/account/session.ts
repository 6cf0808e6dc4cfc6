import { createTransport } from '@quietword/client/api/transport';
import { createSession, type SessionState } from '@quietword/client/session/session';
import { useStore } from 'zustand';

import { serverUrl } from '../api/serverUrl';
import { onTokensChangedElsewhere, sessionCookie, tokenVault } from '../api/tokenVault';
import { useReaderLanguage } from '../language/readerLanguage';
import { photoFiles } from '../photos/photoFiles';
import { deviceStorage } from '../storage/deviceStorage';
import { type Account, openAccount } from './openAccount';

const session = createSession({
    transport: createTransport(serverUrl),
    storage: deviceStorage,
    vault: tokenVault,
    cookie: sessionCookie,
    openAccount,
    discardPhoto: photoFiles.discard,
    language: () => useReaderLanguage.getState().language
});

export const {
    call,
    restoreSession,
    signInWith,
    startSession,
    landAt,
    confirmEmail,
    keepUser,
    endSession,
    signOut,
    deleteAccount
} = session;

function useSessionState<Slice>(select: (state: SessionState<Account>) => Slice): Slice {
    return useStore(session.store, select);
}

export const useSession = Object.assign(useSessionState, session.store);

onTokensChangedElsewhere(() => void session.followOtherWindow().catch(console.error));
