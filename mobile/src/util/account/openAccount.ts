import { SOCKET_PATH } from '@quietword/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { serverUrl } from '../api/serverUrl';
import { type Loop, openLoop } from '../loop/openLoop';
import { photoFiles } from '../photos/photoFiles';
import { type Drafts, openDrafts } from '../storage/drafts';
import { openShelf } from '../storage/shelf';
import { createReads, persistReads } from './reads';

import type { Client } from '../api/client';
import type { User } from '@quietword/contract';
import type { QueryClient } from '@tanstack/react-query';

/** Everything that the app holds for the signed-in user. None of it is shared with the next one. */
export interface Account {
    loop: Loop;
    drafts: Drafts;
    reads: QueryClient;
    close(): void;
}

export async function openAccount({ id: userId, role }: User, client: Client): Promise<Account> {
    const reads = createReads();
    const [stopPersisting, drafts, loop] = await Promise.all([
        persistReads(reads, userId),
        openDrafts(openShelf(AsyncStorage, userId, 'drafts')),
        openLoop({
            userId,
            isParty: role !== 'operator',
            client,
            storage: AsyncStorage,
            photos: photoFiles,
            newSocket: () => new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH)
        })
    ]);
    return {
        loop,
        drafts,
        reads,
        close() {
            loop.close();
            drafts.close();
            stopPersisting();
            reads.clear();
        }
    };
}
