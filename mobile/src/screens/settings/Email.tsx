import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';

import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Notice from '@components/status/Notice';
import ConfirmEmail from '@screens/account/ConfirmEmail';
import SignInAgain from '@screens/account/SignInAgain';

import { leaveStack } from '@util/navigation/navigate';
import { screenPaths } from '@util/navigation/screenMap';

import type { ReactElement } from 'react';

export default function Email(): ReactElement {
    const { t } = useTranslation();
    const { email, emailVerified } = useAccount().user;

    return (
        <Screen title={t('account.email')}>
            <ScrollBody>
                {emailVerified && email !== null && <Notice kind='good' icon='checkmark-circle-outline' text={email} />}
                <ConfirmEmail
                    intro={t(emailVerified ? 'email.change' : 'email.why')}
                    onConfirmed={leaveStack}
                    signInAgain={<SignInAgain next={screenPaths.Email} />}
                />
            </ScrollBody>
        </Screen>
    );
}
