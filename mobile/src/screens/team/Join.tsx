import { failedWith } from '@quietword/client/api/ApiError';
import { appPaths } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useOptionalAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { useApi, useRefresh } from '@hooks/useApi';
import { useClientId } from '@hooks/useClientId';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Notice from '@components/status/Notice';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';
import Welcome from '@screens/account/Welcome';

import { call, signOut } from '@util/account/session';
import { goBack, goTo } from '@util/navigation/navigate';

import type { ScreenProps } from '@util/navigation/screenMap';
import type { ReactElement } from 'react';

/** Chat apps load links too, so only the button spends the invitation. */
export default function Join({ route }: ScreenProps<'Join'>): ReactElement {
    const { t } = useTranslation();
    // A link that was cut short has no parameters.
    const { token = '' } = route.params ?? {};
    const next = appPaths.invitation(encodeURIComponent(token));
    const user = useOptionalAccount()?.user;
    const preview = useApi('previewInvitation', { body: { token } });
    const clientIdFor = useClientId();
    const refresh = useRefresh();
    const join = useAction(async () => {
        await call('acceptInvitation', { body: { token, clientId: clientIdFor({ token }) } });
        await refresh(['listWorkplaces']);
        goTo('Inbox');
    });
    const leave = useAction(() => signOut(next), { toastsErrors: true });

    // After a lost reply the preview is gone, but the same request still gives the place.
    const isUseless = failedWith(preview.data ? join.error : preview.error, 'not_found', 'invalid');
    const { placeName: place, ownerName: name } = preview.data ?? {};

    function choices(): ReactElement {
        if (isUseless) return <Notice icon='alert-circle-outline' text={t('join.expired')} />;
        if (!preview.data) return <Pending error={preview.error} onRetry={preview.refetch} />;
        if (!user || user.isGuest) {
            return (
                <>
                    <Button label={t('account.signUp')} onPress={() => goTo('SignUp', { next })} />
                    <Button kind='outlined' label={t('account.haveAccount')} onPress={() => goTo('SignIn', { next })} />
                </>
            );
        }
        if (user.role !== 'business') {
            return (
                <>
                    <Notice icon='information-circle-outline' text={t('join.needsBusiness')} />
                    <Button label={t('settings.signOut')} onPress={leave.run} isBusy={leave.isBusy} />
                </>
            );
        }
        return (
            <>
                <ErrorText>{join.errorText}</ErrorText>
                <Button label={t('join.title')} onPress={join.run} isBusy={join.isBusy} />
                <Text variant='caption' tone='muted' centered>
                    {user.email}
                </Text>
            </>
        );
    }

    return (
        <Welcome title={t('join.title')} intro={place && !isUseless ? t('join.invited', { place, name }) : undefined}>
            {choices()}
            <Button kind='plain' label={t(isUseless ? 'common.close' : 'common.cancel')} onPress={goBack} />
        </Welcome>
    );
}
