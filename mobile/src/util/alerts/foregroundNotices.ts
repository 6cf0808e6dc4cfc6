import { AppState } from 'react-native';

import { isPhraseKey } from '@quietword/contract';

import { announce } from '../accessibility/announce';
import { i18n, useReaderLanguage } from '../language/readerLanguage';
import { showToast } from '../toast';
import { onNotice } from './noticeFor';
import { threadOnScreen } from './threadOnScreen';

import type { Conversations } from '@quietword/client/conversations';
import type { Outbox } from '@quietword/client/outbox/outbox';

/** Tells a screen reader what happened, and in the open thread what was written. Returns the way to stop. */
export function announceNews(conversations: Conversations, userId: string): () => void {
    return onNotice(conversations, userId, (notice, { id, placeName, lastMessage }) => {
        if (AppState.currentState !== 'active') return;
        const { phrasebook } = useReaderLanguage.getState();
        if (id !== threadOnScreen()) return announce(`${placeName}: ${phrasebook[notice]}`);
        if (notice !== 'notice.message' || !lastMessage) return announce(phrasebook[notice]);
        const { phraseKey, text } = lastMessage;
        announce(i18n.t('thread.newMessage', { text: isPhraseKey(phraseKey) ? phrasebook[phraseKey] : text }));
    });
}

/** A message can be refused after its writer has moved on. Returns the way to stop. */
export function tellOfRefusals({ store }: Outbox): () => void {
    return store.subscribe(({ items }, earlier) => {
        const refused = items.find((item) => item.kind === 'message' && item.failure && !earlier.items.includes(item));
        if (refused?.failure) {
            showToast(`${i18n.t('thread.failed')}: ${i18n.t(`common.errors.${refused.failure.code}`)}`);
        }
    });
}
