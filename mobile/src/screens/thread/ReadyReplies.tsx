import { type ReactElement, useRef, useState } from 'react';

import { View } from 'react-native';

import { phraseGroup, type PhraseKey } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useCaughtFocus } from '@hooks/useCaughtFocus';
import { usePhrase } from '@hooks/usePhrase';

import Chip from '@components/controls/Chip';
import ChipGroup from '@components/controls/ChipGroup';
import TapGuard from '@components/controls/TapGuard';
import Sheet from '@components/sheets/Sheet';

import { useSend } from './useSend';

interface ReadyRepliesProps {
    feedbackId: string;
    forOwner: boolean;
    suggestions: PhraseKey[];
}

const OWNER_PHRASES: PhraseKey[] = [...phraseGroup('reply'), 'settled.ask'];

/** Phrases that one tap sends, and that each side reads in their own language. */
export default function ReadyReplies({ feedbackId, forOwner, suggestions }: ReadyRepliesProps): ReactElement {
    const { t } = useTranslation();
    const phrase = usePhrase();
    const send = useSend(feedbackId);
    const [showsAll, setShowsAll] = useState(false);
    const [timesSent, setTimesSent] = useState(0);
    // A new line replaces the old one whole, so that no press ends on a phrase that it was not aimed at.
    const lineKey = [timesSent, ...suggestions].join();
    const frame = useRef<View>(null);
    useCaughtFocus(frame, lineKey);

    function chipFor(phraseKey: PhraseKey): ReactElement {
        function choose(): void {
            setShowsAll(false);
            setTimesSent(timesSent + 1);
            void send({ phraseKey });
        }
        return (
            <Chip
                key={phraseKey}
                label={phrase(phraseKey)}
                selected={phraseKey.startsWith('settled.')}
                onPress={choose}
            />
        );
    }

    return (
        <>
            <View ref={frame} tabIndex={-1}>
                <TapGuard key={lineKey}>
                    <ChipGroup label={t('thread.readyReplies')} scrolls>
                        {suggestions.map(chipFor)}
                        <Chip
                            icon='ellipsis-horizontal'
                            label={t('thread.moreReplies')}
                            onPress={() => setShowsAll(true)}
                        />
                    </ChipGroup>
                </TapGuard>
            </View>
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
