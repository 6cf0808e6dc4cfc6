import { type ReactElement, useEffect, useState } from 'react';

import { failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { AccountContext, type SignedIn, useOptionalAccount } from '@providers/AccountProvider';
import { useTracker, useWhereabouts } from '@providers/TrackerProvider';
import { useApi } from '@hooks/useApi';

import Button from '@components/controls/Button';
import MovePinOffer from '@components/map/MovePinOffer';
import CardClosed from '@components/status/CardClosed';
import EmptyState from '@components/status/EmptyState';
import Notice from '@components/status/Notice';
import Pending from '@components/status/Pending';

import { usePage } from '@util/card/page';
import { goTo, leaveStack, useStack } from '@util/navigation/navigate.card';
import { showToast } from '@util/toast';

import { previewAccount } from './previewAccount';
import Screens from './Screens';

import type { Card, Place } from '@quietword/contract';

/** A business that scans its own card gets a preview. Any other business, and an operator, can't rate. */
export default function NotAGuest(): ReactElement {
    const { t } = useTranslation();
    const account = useOptionalAccount();
    const query = usePage((page) => page.query);
    const state = usePage((page) => page.card.state);
    const isBusiness = account?.user.role === 'business';
    const { data: card, error, refetch } = useApi('previewCard', { query }, { enabled: isBusiness });

    if (account && card) return <Preview account={account} card={card} />;
    if (isBusiness && !failedWith(error, 'not_found')) return <Pending error={error} onRetry={refetch} />;

    const openApp = <Button kind='outlined' label={t('card.openApp')} onPress={() => goTo('Settings')} />;
    if (state !== 'open') return <CardClosed state={state}>{openApp}</CardClosed>;
    return (
        <EmptyState icon='person-outline' title={t('card.notGuest')}>
            {openApp}
        </EmptyState>
    );
}

function Preview({ account, card }: { account: SignedIn; card: Card }): ReactElement | null {
    const { t } = useTranslation();
    const [guest, setGuest] = useState<SignedIn | null>(null);
    const screen = useStack(({ stack }) => stack.at(-1)?.name);
    const place = usePage((page) => page.place);
    const isOver = screen === 'Thanks';

    useEffect(() => {
        // The steps are shown also while guests can't take them.
        usePage.setState({ isPreview: true, card: { ...card, state: 'open' }, place: card.place });
        void previewAccount(account).then((made) => setGuest((first) => first ?? made));
    }, [account, card]);
    useEffect(() => {
        if (!isOver) return;
        leaveStack();
        showToast(t('card.preview'));
    }, [isOver, t]);
    if (!guest) return null;

    return (
        <>
            <Notice banner kind='waiting' icon='eye-outline' text={t('card.preview')} />
            {card.state !== 'open' && (
                <Notice banner icon='lock-closed-outline' text={t(`card.states.${card.state}.title`)} />
            )}
            {!screen && place && <PinCheck place={place} />}
            <AccountContext value={guest}>{!isOver && <Screens />}</AccountContext>
        </>
    );
}

/** The owner stands at their own table, which is the best test of the pin. */
function PinCheck({ place }: { place: Place }): ReactElement {
    const tracker = useTracker();
    const { fixes } = useWhereabouts();
    useEffect(() => void tracker.request(), [tracker]);

    return <MovePinOffer place={place} fix={fixes.at(-1) ?? null} />;
}
