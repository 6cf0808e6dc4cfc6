import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { hourText, type PhraseValueKind, phraseValueRanges } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import Chip from '@components/controls/Chip';
import ChipGroup from '@components/controls/ChipGroup';
import IconButton from '@components/controls/IconButton';
import Touchable from '@components/controls/Touchable';
import Text from '@components/text/Text';

import { useReaderLanguage } from '@util/language/readerLanguage';
import { palette, radii, space } from '@util/theme';

interface ValuePickerProps {
    kind: PhraseValueKind;
    onPick: (value: number) => void;
}

const CHOICES = {
    minutes: [1, 2, 3, 5, 10, 15, 20, 25, 30, 40, 45, 60, 90, 120],
    hour: Array.from({ length: 24 }, (_, index) => (index + 7) % 24)
};
const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

/** A phrase's number, chosen with taps alone. */
export default function ValuePicker({ kind, onPick }: ValuePickerProps): ReactElement {
    const { t } = useTranslation();
    const locale = useReaderLanguage((reader) => reader.locale);
    if (kind === 'number') return <Keypad onPick={onPick} />;

    return (
        <ChipGroup label={t('phrases.number')}>
            {CHOICES[kind].map((value) => (
                <Chip
                    key={value}
                    label={kind === 'hour' ? hourText(value, locale) : t('common.units.minutes', { value })}
                    onPress={() => onPick(value)}
                />
            ))}
        </ChipGroup>
    );
}

function Keypad({ onPick }: Pick<ValuePickerProps, 'onPick'>): ReactElement {
    const { t } = useTranslation();
    const [typed, setTyped] = useState('');
    const add = (digit: string): void =>
        setTyped((held) =>
            Number(held + digit) > phraseValueRanges.number.most ? held : String(Number(held + digit))
        );

    return (
        <>
            <View style={styles.display}>
                <Text role='status' variant='display' centered style={styles.typed}>
                    {typed || '…'}
                </Text>
                <IconButton
                    icon='backspace-outline'
                    tone='text'
                    label={t('common.delete')}
                    onPress={() => setTyped(typed.slice(0, -1))}
                />
            </View>
            <View role='group' aria-label={t('phrases.number')} style={styles.keys}>
                {DIGITS.map((digit) => (
                    <Touchable key={digit} repeats onPress={() => add(digit)} style={styles.key}>
                        <Text variant='heading' centered>
                            {digit}
                        </Text>
                    </Touchable>
                ))}
            </View>
            <Button label={t('common.send')} disabled={typed === ''} onPress={() => onPick(Number(typed))} />
        </>
    );
}

const styles = StyleSheet.create({
    display: { flexDirection: 'row', alignItems: 'center' },
    typed: { flex: 1 },
    keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    key: {
        flexGrow: 1,
        flexBasis: '17%',
        justifyContent: 'center',
        borderRadius: radii.button,
        backgroundColor: palette.wash
    }
});
