import { useTranslation } from 'react-i18next';

import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Text from '@components/text/Text';
import PasswordForm from '@screens/account/PasswordForm';

import { leaveStack } from '@util/navigation/navigate';

import type { ReactElement } from 'react';

export default function Password(): ReactElement {
    const { t } = useTranslation();

    return (
        <Screen title={t('account.password')}>
            <ScrollBody>
                <Text tone='muted'>{t('password.note')}</Text>
                <PasswordForm onSaved={leaveStack} />
            </ScrollBody>
        </Screen>
    );
}
