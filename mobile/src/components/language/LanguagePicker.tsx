import { type ReactElement, useState } from 'react';

import { StyleSheet } from 'react-native';

import { bestLanguage, phrasebookLanguages } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useChooseLanguage } from '@hooks/useChooseLanguage';

import Touchable from '@components/controls/Touchable';
import Icon from '@components/images/Icon';
import { deferred } from '@components/layout/deferred';
import Sheet from '@components/sheets/Sheet';
import Text from '@components/text/Text';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { space } from '@util/theme';

interface LanguagePickerProps {
    /** In place of switching to the language and remembering it. */
    onChoose?: (language: string) => void;
}

const LanguageOptions = deferred(() => import('./LanguageOptions'));

/** For a first screen: a globe with the current language's name, which opens the list. */
export default function LanguagePicker({ onChoose }: LanguagePickerProps): ReactElement {
    const { t } = useTranslation();
    const current = bestLanguage([useReaderLanguage(({ locale }) => locale)]);
    const choose = useChooseLanguage();
    const [isOpen, setOpen] = useState(false);
    const name = phrasebookLanguages[current];

    return (
        <>
            <Touchable
                aria-label={`${t('language.title')}: ${name}`}
                onPress={() => setOpen(true)}
                style={styles.button}
            >
                <Icon name='globe-outline' tone='muted' />
                <Text tone='muted'>{name}</Text>
            </Touchable>
            {isOpen && (
                <Sheet title={t('language.title')} onClose={() => setOpen(false)}>
                    <LanguageOptions
                        chosen={current}
                        onChoose={(language) => {
                            setOpen(false);
                            (onChoose ?? choose)(language);
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs }
});
