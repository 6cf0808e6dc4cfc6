import { useReaderLanguage } from '../language/readerLanguage';
import { goTo } from '../navigation/navigate';
import { noticeFor } from './noticeFor';

import type { Loop } from '../loop/openLoop';
import type { Feedback, PhraseKey } from '@quietword/contract';

const CHIME = { hertz: 880, volume: 0.15, seconds: 0.4 };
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
export function notifyInBackground({ cache, listen }: Loop, userId: string): () => void {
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

    // The cache takes an event before its listeners hear of it.
    let earlier = cache.getState().feedback;
    const stopWatching = cache.subscribe((_state, previous) => (earlier = previous.feedback));
    const stopListening = listen((frame) => {
        if (!document.hidden || (frame.event !== 'feedback:new' && frame.event !== 'feedback:state')) return;
        const after = frame.data;
        if (cache.getState().feedback.get(after.id) !== after) return;
        // Of an old thread that isn't cached, only its unread messages are known to be news.
        const before =
            frame.event === 'feedback:new' ? undefined : (earlier.get(after.id) ?? { ...after, unreadCount: 0 });
        const notice = noticeFor(before, after, userId);
        if (notice) show(after, notice);
    });

    return () => {
        stopWatching();
        stopListening();
        shown.forEach((notification) => notification.close());
    };
}
