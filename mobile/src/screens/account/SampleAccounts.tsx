import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useRead } from '@hooks/useRead';

import Button from '@components/Button';
import Line from '@components/Line';
import Text from '@components/Text';

import { palette, radii, space } from '@util/theme';

import type { ReactElement } from 'react';

interface SampleAccountsProps {
    onChoose: (credentials: { email: string; password: string }) => void;
}

/** One tap per role, on a demo server only. */
export default function SampleAccounts({ onChoose }: SampleAccountsProps): ReactElement | null {
    const { t } = useTranslation();
    const demo = useRead('getSite', {}).data?.demo;
    if (!demo) return null;

    return (
        <View style={styles.samples}>
            <Text variant='label' centered>
                {t('account.samples')}
            </Text>
            <Line style={styles.roles}>
                {demo.accounts.map(({ role, email, password }) => (
                    <Button
                        key={email}
                        kind='plain'
                        label={t(`account.roles.${role}`)}
                        onPress={() => onChoose({ email, password })}
                    />
                ))}
            </Line>
        </View>
    );
}

const styles = StyleSheet.create({
    samples: { paddingTop: space.s, borderRadius: radii.button, backgroundColor: palette.accentWash },
    roles: { justifyContent: 'center' }
});
