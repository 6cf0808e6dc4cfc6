import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import Touchable from '@components/controls/Touchable';
import Icon from '@components/images/Icon';
import Text from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

import type { ReactElement } from 'react';

export type ChosenRole = 'consumer' | 'business';

interface RolePickerProps {
    value: ChosenRole;
    onChange: (role: ChosenRole) => void;
}

const ROLES: ChosenRole[] = ['consumer', 'business'];

export default function RolePicker({ value, onChange }: RolePickerProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View role='radiogroup' aria-label={t('account.roleQuestion')} style={styles.group}>
            {ROLES.map((role) => {
                const isChosen = role === value;
                return (
                    <Touchable
                        key={role}
                        role='radio'
                        aria-checked={isChosen}
                        onPress={() => onChange(role)}
                        style={[styles.option, isChosen && styles.chosen]}
                    >
                        <Icon
                            name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                            tone={isChosen ? 'text' : 'muted'}
                        />
                        <View style={styles.words}>
                            <Text variant='name'>{t(`account.roles.${role}`)}</Text>
                            <Text variant='caption' tone='muted'>
                                {t(`account.roleHints.${role}`)}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: space.s },
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        padding: space.s,
        borderWidth: 1,
        borderColor: palette.line,
        borderRadius: radii.button
    },
    chosen: { borderColor: palette.text, backgroundColor: palette.wash },
    words: { flex: 1 }
});
