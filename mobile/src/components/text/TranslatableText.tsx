import { isForeign, languageEvidence, phrasebookLanguageOf, phraseText, writtenLanguage } from '@quietword/contract';

import { useReaderLanguage } from '@util/language/readerLanguage';

import ForeignText from './ForeignText';
import UserText from './UserText';

import type { TextProps } from './Text';
import type { TextSource } from '@util/translation/operatorTranslator';
import type { ReactElement } from 'react';

interface TranslatableTextProps {
    text: string;
    language: string;
    /** A known key is shown from the reader's phrasebook, and needs no translation. */
    phraseKey?: string | null;
    phraseValue?: number | null;
    /** Lets the operator's translator serve where the device can't. */
    source?: TextSource;
    variant?: TextProps['variant'];
}

/** Someone's words, with a translation on offer. It holds a button, so keep it out of pressable rows. */
export default function TranslatableText({
    text,
    language,
    phraseKey,
    phraseValue,
    source,
    variant
}: TranslatableTextProps): ReactElement {
    const reader = useReaderLanguage();
    const phrase = phraseText(reader.phrasebook, reader.locale, phraseKey ?? '', phraseValue);
    if (phrase !== null) return <UserText variant={variant}>{phrase}</UserText>;

    const from = writtenLanguage(language);
    const to = phrasebookLanguageOf(reader.language) ?? reader.language;
    const isReadable = !isForeign(language, to) || !isForeign(language, reader.language);
    const evidence = isReadable ? 'none' : languageEvidence(text, language);
    if (evidence !== 'none')
        return (
            <ForeignText
                text={text}
                from={from}
                to={to}
                isNamed={evidence === 'sure'}
                source={source}
                variant={variant}
            />
        );
    return (
        <UserText selectable language={isReadable ? language : undefined} variant={variant}>
            {text}
        </UserText>
    );
}
