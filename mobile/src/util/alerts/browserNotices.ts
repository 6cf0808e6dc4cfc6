import { isUnread } from '@quietword/contract';

import { useReaderLanguage } from '../language/readerLanguage';
import { goTo } from '../navigation/navigate';
import { onNotice } from './noticeFor';

import type { Conversations } from '@quietword/client/conversations';
import type { Feedback, PhraseKey } from '@quietword/contract';

const CHIME = { hertz: 880, volume: 0.15, seconds: 0.4 };
/** Long enough for another tab that shows the thread to mark it read. */
const WAIT_FOR_READING_MS = 700;
let audio: AudioContext | undefined;

// Most desktops show a page's notification without a sound.
function chime(): void {
    audio ??= new AudioContext();
    void audio.resume();
    const end = audio.currentTime + CHIME.seconds;
    const tone = new OscillatorNode(audio, { frequency: CHIME.hertz });
    const fade = new GainNode(audio);
    fade.gain.setValueAtTime(CHIME.volume, audio.currentTime).exponentialRampToValueAtTime(0.001, end);
    tone.connect(fade).connect(audio.destination);
    tone.start();
    tone.stop(end);
}

/** Tells a background tab's user what happened, never what was written. Returns the way to stop. */
export function notifyInBackground(conversations: Conversations, userId: string): () => void {
    const shown = new Map<string, Notification>();

    function show({ id, placeName }: Feedback, notice: PhraseKey): void {
        const { phrasebook, language } = useReaderLanguage.getState();
        shown.get(id)?.close();
        // The tag lets several tabs show one notification between them.
        const notification = new Notification(placeName, {
            body: phrasebook[notice],
            lang: language,
            tag: id,
            silent: true
        });
        notification.onclick = () => {
            window.focus();
            notification.close();
            goTo('Thread', { feedbackId: id });
        };
        shown.set(id, notification);
        chime();
    }

    let isOn = true;
    const stopListening = onNotice(conversations, userId, (notice, about) => {
        if (!document.hidden) return;
        setTimeout(() => {
            const latest = conversations.cache.getState().feedback.get(about.id);
            const wasRead = !latest || (isUnread(about, userId) && !isUnread(latest, userId));
            if (isOn && !wasRead) show(latest, notice);
        }, WAIT_FOR_READING_MS);
    });

    return () => {
        isOn = false;
        stopListening();
        shown.forEach((notification) => notification.close());
    };
}
