import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { bestLanguage, type PhrasebookLanguage, phrasebookLanguages, type Place } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useDraft } from '@hooks/useDraft';

import Button from '@components/controls/Button';
import Chip from '@components/controls/Chip';
import ChipGroup from '@components/controls/ChipGroup';
import Choice from '@components/controls/Choice';
import ErrorText from '@components/forms/ErrorText';
import LanguageOptions from '@components/language/LanguageOptions';
import Text from '@components/text/Text';

import { type CardSource, printCards, type PrintChoices } from '@util/export/printCards';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { space } from '@util/theme';

interface PrintFormProps {
    place: Place;
    cards: () => CardSource[] | Promise<CardSource[]>;
}

const MOST_LANGUAGES = 3;
const USES_LETTER = /-(US|CA|MX|PH|CL|CO|VE|CR|GT|PA|DO|SV|PR)\b/;

/** The body of a sheet. Its choices are remembered, so that a replaced card looks like its neighbours. */
export default function PrintForm({ place, cards }: PrintFormProps): ReactElement {
    const { t } = useTranslation();
    const locale = useReaderLanguage((reader) => reader.locale);
    const [stored, store] = useDraft<PrintChoices>(`cards.${place.id}`);
    const choices = stored ?? {
        paper: USES_LETTER.test(locale) ? 'Letter' : 'A4',
        perPage: 4,
        languages: [bestLanguage([locale])]
    };
    const { paper, perPage, languages } = choices;
    const [isAdding, setAdding] = useState(false);
    const print = useAction(async () => printCards(place, await cards(), choices));
    const setLanguages = (next: PhrasebookLanguage[]): void => store({ ...choices, languages: next });

    if (isAdding || languages.length === 0)
        return (
            <LanguageOptions
                chosen={null}
                isShown={(language) => !languages.includes(language as PhrasebookLanguage)}
                onChoose={(language) => {
                    setLanguages([...languages, language as PhrasebookLanguage]);
                    setAdding(false);
                }}
            >
                {languages.length > 0 && (
                    <Button kind='plain' label={t('common.cancel')} onPress={() => setAdding(false)} />
                )}
            </LanguageOptions>
        );

    return (
        <>
            <View style={styles.field}>
                <Text variant='caption' tone='muted'>
                    {t('spots.languages')}
                </Text>
                <ChipGroup label={t('spots.languages')}>
                    {languages.map((language) => (
                        <Chip
                            key={language}
                            role='checkbox'
                            selected
                            label={phrasebookLanguages[language]}
                            onPress={() => setLanguages(languages.filter((other) => other !== language))}
                        />
                    ))}
                    {languages.length < MOST_LANGUAGES && (
                        <Chip icon='add' label={t('spots.addLanguage')} onPress={() => setAdding(true)} />
                    )}
                </ChipGroup>
            </View>
            <Choice
                label={t('spots.paper')}
                options={(['A4', 'Letter'] as const).map((value) => ({ value, label: value }))}
                value={paper}
                onChange={(value) => store({ ...choices, paper: value })}
            />
            <Choice<PrintChoices['perPage']>
                label={t('spots.size')}
                options={[
                    { value: 4, label: t('spots.fourToPage') },
                    { value: 1, label: t('spots.oneToPage') }
                ]}
                value={perPage}
                onChange={(value) => store({ ...choices, perPage: value })}
            />
            <ErrorText>{print.errorText}</ErrorText>
            <Button icon='print-outline' label={t('spots.print')} isBusy={print.isBusy} onPress={print.run} />
        </>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs }
});
