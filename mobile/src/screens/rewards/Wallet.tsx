import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useNow } from '@hooks/useNow';
import { useRefreshWhileShown } from '@hooks/useRefreshWhileShown';

import DeferredQrCode from '@components/images/DeferredQrCode';
import Screen from '@components/layout/Screen';
import PagedList from '@components/lists/PagedList';
import EmptyState from '@components/status/EmptyState';

import { walletEntries } from '@util/rewards/wallet';

import RewardRow from './RewardRow';
import RewardSheet from './RewardSheet';

export default function Wallet(): ReactElement {
    const { t } = useTranslation();
    const rewards = useApiPages('listRewards', { query: {} });
    const now = useNow();
    useRefreshWhileShown('listRewards');
    const [shownId, setShownId] = useState<string>();
    const shown = rewards.items.find(({ id }) => id === shownId);

    return (
        <Screen isRoot title={t('common.tabs.wallet')}>
            <PagedList
                source={{ ...rewards, items: walletEntries(rewards.items, now) }}
                renderItem={(entry) => (
                    <RewardRow
                        entry={shown ? { ...entry, isScannable: false } : entry}
                        now={now}
                        onShow={() => setShownId(entry.id)}
                    />
                )}
                empty={<EmptyState icon='gift-outline' title={t('wallet.emptyTitle')} text={t('wallet.emptyText')} />}
            />
            {shown && <RewardSheet reward={shown} now={now} onClose={() => setShownId(undefined)} />}
        </Screen>
    );
}

// The Wallet's code is fetched ahead for use offline, and so must the QR code's be.
DeferredQrCode.preload().catch(console.warn);
