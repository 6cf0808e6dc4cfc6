import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';

import Notice from '@components/status/Notice';

import type { ReactElement } from 'react';

export default function WhoSees(): ReactElement {
    const { t } = useTranslation();
    const { displayName: name } = useAccount().user;
    return <Notice icon='lock-closed-outline' text={name ? t('rate.whoSees', { name }) : t('rate.whoSeesGuest')} />;
}
