import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import Touchable from '@components/controls/Touchable';
import Icon from '@components/images/Icon';
import Text from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

import type { ReactElement } from 'react';

interface YesNoProps {
    /** The accessible name. */
    label: string;
    value: boolean | null;
    onChange: (value: boolean) => void;
    /** Large, with thumbs. */
    isVerdict?: boolean;
}

interface OptionProps extends Omit<YesNoProps, 'label'> {
    option: boolean;
}

export default function YesNo({ label, ...choice }: YesNoProps): ReactElement {
    return (
        <View role='radiogroup' aria-label={label} style={styles.options}>
            <Option option {...choice} />
            <Option option={false} {...choice} />
        </View>
    );
}

function Option({ option, value, onChange, isVerdict }: OptionProps): ReactElement {
    const { t } = useTranslation();
    const isChosen = option === value;
    const thumb = option ? 'thumbs-up' : 'thumbs-down';

    return (
        <Touchable
            role='radio'
            aria-checked={isChosen}
            onPress={() => onChange(option)}
            style={[styles.option, isVerdict && styles.verdict, isChosen && styles.chosen]}
        >
            {isVerdict && <Icon name={isChosen ? thumb : `${thumb}-outline`} size={36} />}
            {!isVerdict && isChosen && <Icon name='checkmark' />}
            <Text variant='name'>{t(option ? 'common.yes' : 'common.no')}</Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', gap: space.s },
    option: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        borderRadius: radii.button,
        borderWidth: 1,
        borderColor: palette.line
    },
    verdict: { flexDirection: 'column', paddingVertical: space.l },
    chosen: { borderColor: palette.text, backgroundColor: palette.wash }
});
