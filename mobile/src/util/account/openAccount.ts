import { SOCKET_PATH } from '@quietword/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { serverUrl } from '../api/serverUrl';
import { i18n } from '../language/readerLanguage';
import { type Loop, openLoop } from '../loop/openLoop';
import { photoFiles } from '../photos/photoFiles';
import { type Drafts, openDrafts } from '../storage/drafts';
import { openShelf } from '../storage/shelf';
import { strandComposers, strandMessage } from '../storage/threadDrafts';
import { showToast } from '../toast';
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
    const drafts = await openDrafts(openShelf(AsyncStorage, userId, 'drafts'));
    const [stopPersisting, loop] = await Promise.all([
        persistReads(reads, userId),
        openLoop({
            userId,
            isParty: role !== 'operator',
            client,
            storage: AsyncStorage,
            photos: photoFiles,
            newSocket: () => new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH),
            keepStranded: ({ order, message }) => strandMessage(drafts, order, message.text),
            onPhotoLeftOut: (name) => showToast(i18n.t('thanks.withoutPhoto', { name }))
        })
    ]);
    loop.cache.subscribe(({ deletedIds }, before) => {
        if (deletedIds !== before.deletedIds) strandComposers(drafts, deletedIds).catch(console.error);
    });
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
