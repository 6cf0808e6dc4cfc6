import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import Button from '@components/controls/Button';
import Logo from '@components/images/Logo';
import Line from '@components/layout/Line';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import Row from '@components/lists/Row';
import EmptyState from '@components/status/EmptyState';
import Tag from '@components/status/Tag';

import { call } from '@util/account/session';

import QueueSearch from './QueueSearch';
import SuspendSheet, { type Suspect } from './SuspendSheet';
import { useVerdict } from './useVerdict';
import Verdicts from './Verdicts';

import type { QueuedUser } from '@quietword/contract';

export default function Users(): ReactElement {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const [suspect, setSuspect] = useState<Suspect | null>(null);
    const users = useApiPages('listUsers', { query: { q: search || undefined } }, { keepPrevious: true });
    useRefreshWhileShown('listUsers');

    return (
        <Screen isRoot title={t('common.tabs.users')}>
            <QueueSearch label={t('operator.searchUsers')} onSearch={setSearch} />
            <PagedList
                source={users}
                renderItem={(user) => <UserRow key={user.id} user={user} onSuspend={setSuspect} />}
                empty={<EmptyState icon='people-outline' title={t('operator.noUsers')} />}
            />
            {suspect && <SuspendSheet suspect={suspect} onClose={() => setSuspect(null)} />}
        </Screen>
    );
}

interface UserRowProps {
    user: QueuedUser;
    onSuspend: (suspect: Suspect) => void;
}

function UserRow({ user, onSuspend }: UserRowProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { id, role, suspended } = user;
    const name = user.displayName || t('common.guest');
    const restore = useVerdict(
        () => call('reviewUser', { params: { id }, body: { suspended: false } }),
        t('operator.restored', { name })
    );
    const verdict = suspended ? (
        <Button kind='outlined' label={t('operator.restore')} onPress={restore.run} isBusy={restore.isBusy} />
    ) : (
        <Button kind='outlined' label={t('operator.suspend')} onPress={() => onSuspend({ kind: 'user', id, name })} />
    );

    return (
        <Row title={name} leading={<Logo name={name} />}>
            <Line>
                {user.email !== null && <Tag icon='mail-outline' label={user.email} />}
                {role && <Tag icon='person-outline' label={t(`account.roles.${role}`)} />}
                <Tag icon='calendar-outline' label={formats.date(user.createdAt)} />
                {suspended && <Tag icon='ban-outline' tone='deepAccent' label={t('common.placeStatuses.suspended')} />}
            </Line>
            {role !== 'operator' && <Verdicts>{verdict}</Verdicts>}
        </Row>
    );
}
