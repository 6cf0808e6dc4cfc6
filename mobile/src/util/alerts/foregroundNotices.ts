import { AppState } from 'react-native';

import { phraseText } from '@quietword/contract';

import { announce } from '../accessibility/announce';
import { i18n, useReaderLanguage } from '../language/readerLanguage';
import { showToast } from '../toast';
import { isPressing, newsText, onNotice } from './noticeFor';
import { ring } from './ring';
import { threadOnScreen } from './threadOnScreen';

import type { Conversations } from '@quietword/client/conversations';
import type { Outbox } from '@quietword/client/outbox/outbox';

/** Tells a screen reader what happened, and in the open thread what was written. Returns the way to stop. */
export function announceNews(conversations: Conversations, userId: string): () => void {
    return onNotice(conversations, userId, (news) => {
        if (AppState.currentState !== 'active') return;
        const reader = useReaderLanguage.getState();
        const { id, placeName, lastMessage } = news.about;
        if (id !== threadOnScreen()) return announce(`${placeName}: ${newsText(news, userId, reader)}`);
        if (!['message', 'problem'].includes(news.event) || !lastMessage)
            return announce(newsText(news, userId, reader));
        const { phraseKey, phraseValue, text } = lastMessage;
        const phrase = phraseKey && phraseText(reader.phrasebook, reader.locale, phraseKey, phraseValue);
        announce(i18n.t('thread.newMessage', { text: phrase ?? text }));
    });
}

/** Chimes and vibrates for a problem, unless its thread is being read. Returns the way to stop. */
export function ringForProblems(conversations: Conversations, userId: string, isPushed: boolean): () => void {
    return onNotice(conversations, userId, (news) => {
        const { id: feedbackId, placeName: title } = news.about;
        const isBeingRead = AppState.currentState === 'active' && feedbackId === threadOnScreen();
        if (isBeingRead || !isPressing(news, userId)) return;
        ring({
            title,
            body: newsText(news, userId, useReaderLanguage.getState()),
            data: { feedbackId, userId },
            isPushed
        });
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
