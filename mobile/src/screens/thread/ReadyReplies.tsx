import { type ReactElement, useEffect, useState } from 'react';

import { phraseGroup, type PhraseKey } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import Chip from '@components/Chip';
import ChipGroup from '@components/ChipGroup';
import Sheet from '@components/Sheet';

import { useSend } from './useSend';

interface ReadyRepliesProps {
    feedbackId: string;
    forOwner: boolean;
    suggestions: PhraseKey[];
}

const OWNER_PHRASES: PhraseKey[] = [...phraseGroup('reply'), 'settled.ask'];
const HOLD_STILL_MS = 500;

/** Phrases that one tap sends, and that each side reads in their own language. */
export default function ReadyReplies({ feedbackId, forOwner, suggestions }: ReadyRepliesProps): ReactElement {
    const { t } = useTranslation();
    const phrase = usePhrase();
    const send = useSend(feedbackId);
    const [showsAll, setShowsAll] = useState(false);
    // The line holds still after a tap, or a double tap would also send whichever phrase moved under the finger.
    const [held, hold] = useState<{ line: PhraseKey[]; sent: PhraseKey } | null>(null);

    useEffect(() => {
        const timer = setTimeout(() => hold(null), HOLD_STILL_MS);
        return () => clearTimeout(timer);
    }, [held]);

    // Keyed by place, so that the keyboard's focus stays in the line when its phrase leaves.
    function chipFor(phraseKey: PhraseKey, place: number): ReactElement {
        function choose(): void {
            setShowsAll(false);
            if (held?.sent === phraseKey) return;
            hold({ line: held?.line ?? suggestions, sent: phraseKey });
            void send({ phraseKey });
        }
        return (
            <Chip key={place} label={phrase(phraseKey)} selected={phraseKey.startsWith('settled.')} onPress={choose} />
        );
    }

    return (
        <>
            <ChipGroup label={t('thread.readyReplies')} scrolls>
                {(held?.line ?? suggestions).map(chipFor)}
                <Chip icon='ellipsis-horizontal' label={t('thread.moreReplies')} onPress={() => setShowsAll(true)} />
            </ChipGroup>
            {showsAll && (
                <Sheet title={t('thread.readyReplies')} onClose={() => setShowsAll(false)}>
                    <ChipGroup label={t('thread.readyReplies')}>
                        {(forOwner ? OWNER_PHRASES : phraseGroup('guest')).map(chipFor)}
                    </ChipGroup>
                </Sheet>
            )}
        </>
    );
}
