import { type Conversations, openConversations } from '@quietword/client/conversations';
import { VISITOR } from '@quietword/client/session/session';
import { storageIdOf } from '@quietword/client/session/storedWork';
import { openCollection } from '@quietword/client/storage/collection';
import { type Drafts, openDrafts } from '@quietword/client/storage/drafts';
import { strandComposers, strandMessage } from '@quietword/client/thread/drafts';
import { SOCKET_PATH } from '@quietword/contract';

import { serverUrl } from '../api/serverUrl';
import { i18n } from '../language/readerLanguage';
import { photoFiles } from '../photos/photoFiles';
import { createQueryClient, persistQueries } from '../queries/queryClient';
import { deviceStorage } from '../storage/deviceStorage';
import { showToast } from '../toast';

import type { Client } from '@quietword/client/api/client';
import type { User } from '@quietword/contract';
import type { QueryClient } from '@tanstack/react-query';

/** Everything that the app holds for the signed-in user. None of it is shared with the next one. */
export interface Account {
    conversations: Conversations;
    drafts: Drafts;
    queryClient: QueryClient;
    close(): void;
}

export async function openAccount(user: User, client: Client): Promise<Account> {
    const userId = storageIdOf(user);
    const queryClient = createQueryClient();
    const drafts = await openDrafts(openCollection(deviceStorage, userId, 'drafts'));
    const [stopPersisting, conversations] = await Promise.all([
        persistQueries(queryClient, userId),
        openConversations({
            userId,
            isParty: user.role !== 'operator',
            isDormant: user === VISITOR,
            client,
            storage: deviceStorage,
            photos: photoFiles,
            newSocket: () => new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH),
            keepStranded: ({ order, message }) => strandMessage(drafts, order, message.text),
            onPhotoLeftOut: (name) => showToast(i18n.t('thanks.withoutPhoto', { name }))
        })
    ]);
    conversations.cache.subscribe(({ deletedIds }, before) => {
        if (deletedIds !== before.deletedIds) strandComposers(drafts, deletedIds).catch(console.error);
    });
    return {
        conversations,
        drafts,
        queryClient,
        close() {
            conversations.close();
            drafts.close();
            stopPersisting();
            queryClient.clear();
        }
    };
}
