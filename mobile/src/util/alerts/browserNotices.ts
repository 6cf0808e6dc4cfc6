import { useReaderLanguage } from '../language/readerLanguage';
import { goTo } from '../navigation/navigate';
import { chime } from './chime';
import { isPressing, type News, newsText, onNotice } from './noticeFor';

import type { Conversations } from '@quietword/client/conversations';

/** Long enough for another tab that shows the thread to mark it read. */
const WAIT_FOR_READING_MS = 700;

/** For a desktop browser that no push reaches: tells a background tab's user what happened. Returns the way to stop. */
export function notifyInBackground(conversations: Conversations, userId: string): () => void {
    const shown = new Map<string, Notification>();

    function show(news: News): void {
        const reader = useReaderLanguage.getState();
        const { id, placeName } = news.about;
        shown.get(id)?.close();
        // The tag lets several tabs show one notification between them.
        const notification = new Notification(placeName, {
            body: newsText(news, userId, reader),
            lang: reader.language,
            tag: id,
            silent: true
        });
        notification.onclick = () => {
            window.focus();
            notification.close();
            goTo('Thread', { feedbackId: id });
        };
        shown.set(id, notification);
        // Most desktops show a page's notification without a sound. What is pressing has rung already.
        if (!isPressing(news, userId)) chime();
    }

    let isOn = true;
    const stopListening = onNotice(conversations, userId, (news) => {
        if (!document.hidden) return;
        setTimeout(() => {
            const latest = conversations.cache.getState().feedback.get(news.about.id);
            const wasRead = !latest || (news.about.unread && !latest.unread);
            if (isOn && !wasRead) show(news);
        }, WAIT_FOR_READING_MS);
    });

    return () => {
        isOn = false;
        stopListening();
        shown.forEach((notification) => notification.close());
    };
}
