import { failedWith } from '@quietword/client/api/ApiError';
import { appPaths, type Claim } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useApi } from '@hooks/useApi';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Notice from '@components/status/Notice';

import { roleHeadingFor } from '@util/account/arrival';
import { openInApp } from '@util/account/openInApp';
import { landAt, signInWith, useSession } from '@util/account/session';
import { goBack, replaceWith } from '@util/navigation/navigate';
import { screenPaths, type ScreenProps } from '@util/navigation/screenMap';

import ClaimAddress from './ClaimAddress';
import PasswordForm from './PasswordForm';
import Refusal from './Refusal';
import Welcome from './Welcome';

import type { ReactElement } from 'react';

/** Mail scanners load links too, so only the button spends the token. Once it is spent, this offers a password. */
export default function SignInLink({ route }: ScreenProps<'SignInLink'>): ReactElement {
    const { t } = useTranslation();
    const isSignedIn = useSession(({ account }) => account !== null);
    // A link that was cut short has no parameters.
    const { token = '', placeId, next } = route.params ?? {};
    if (token !== '' || next === undefined || !isSignedIn) {
        return <OpenLink token={token} next={next ?? (placeId ? appPaths.place(placeId) : '/')} />;
    }

    return (
        <Welcome title={t('account.password')} intro={t('password.offer')}>
            <PasswordForm onSaved={() => landAt(next)} />
            <Button kind='outlined' label={t('account.notNow')} onPress={() => landAt(next)} />
        </Welcome>
    );
}

function OpenLink({ token, next }: { token: string; next: string }): ReactElement {
    const { t } = useTranslation();
    const user = useSession((session) => session.user);
    const link = useApi('describeLink', { body: { token } });
    const email = link.data?.email;

    function spend(claim?: Claim): Promise<void> {
        const landingPath = `${screenPaths.SignInLink}?next=${encodeURIComponent(next)}`;
        const behind = roleHeadingFor(next) === 'business';
        return signInWith('exchangeLink', { body: { token, ...claim } }, { landingPath, behind });
    }

    const exchange = useAction(() => spend());
    const isUseless = [link.error, exchange.error].some((error) => failedWith(error, 'link_expired', 'invalid'));
    const intro = email === undefined || isUseless ? undefined : t('signInLink.signsIn', { email });

    return (
        <Welcome title={t('signInLink.title')} intro={intro}>
            {isUseless ? (
                <>
                    <ErrorText>{t('common.errors.link_expired')}</ErrorText>
                    {(!user || user.isGuest) && (
                        <Button label={t('signInLink.askAgain')} onPress={() => replaceWith('RequestLink', { next })} />
                    )}
                </>
            ) : failedWith(exchange.error, 'unconfirmed') ? (
                <ClaimAddress refusal={exchange.error} onClaim={spend} />
            ) : (
                <>
                    {email !== undefined && user && !user.isGuest && user.email !== email && (
                        <Notice
                            kind='waiting'
                            icon='swap-horizontal-outline'
                            text={t('signInLink.replaces', { email: user.email ?? user.displayName })}
                        />
                    )}
                    <Refusal error={exchange.error} text={exchange.errorText} />
                    <Button label={t('account.signIn')} onPress={exchange.run} isBusy={exchange.isBusy} />
                    {openInApp && (
                        <Button
                            kind='outlined'
                            label={t('signInLink.openApp')}
                            onPress={() => openInApp?.(appPaths.signInLink(token, undefined, next))}
                        />
                    )}
                </>
            )}
            <Button kind='plain' label={t('common.cancel')} onPress={goBack} />
        </Welcome>
    );
}
