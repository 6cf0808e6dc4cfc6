import { failedWith } from '@quietword/client/api/ApiError';
import { appPaths } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useOptionalAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';

import { openInApp } from '@util/account/openInApp';
import { call, startSession } from '@util/account/session';
import { goBack, replaceWith } from '@util/navigation/navigate';
import { screenPaths, type ScreenProps } from '@util/navigation/screenMap';

import Welcome from './Welcome';

import type { ReactElement } from 'react';

/** Mail scanners load links too, so only the button spends the token. */
export default function SignInLink({ route }: ScreenProps<'SignInLink'>): ReactElement {
    const { t } = useTranslation();
    // A link that was cut short has no parameters.
    const { token = '', placeId } = route.params ?? {};
    const next = placeId ? appPaths.place(placeId) : '/';
    const isSignedIn = useOptionalAccount() !== null;
    const exchange = useAction(async () => {
        const session = await call('exchangeLink', { body: { token } });
        await startSession(session, `${screenPaths.Password}?next=${encodeURIComponent(next)}`);
    });
    const isUseless = failedWith(exchange.error, 'link_expired', 'invalid');

    return (
        <Welcome title={t('signInLink.title')} intro={t('signInLink.firstUse')}>
            <ErrorText>{isUseless ? t('common.errors.link_expired') : exchange.errorText}</ErrorText>
            {!isUseless && <Button label={t('account.signIn')} onPress={exchange.run} isBusy={exchange.isBusy} />}
            {!isUseless && openInApp && (
                <Button
                    kind='outlined'
                    label={t('signInLink.openApp')}
                    onPress={() => openInApp?.(appPaths.signInLink(token, placeId))}
                />
            )}
            {isUseless && !isSignedIn && (
                <Button label={t('signInLink.askAgain')} onPress={() => replaceWith('RequestLink', { next })} />
            )}
            <Button kind='plain' label={t('common.cancel')} onPress={goBack} />
        </Welcome>
    );
}
