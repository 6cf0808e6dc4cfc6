import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@providers/AccountProvider';

import Button from '@components/controls/Button';
import EraseGuest from '@screens/account/EraseGuest';
import { useEarlierRating } from '@screens/rating/useEarlierRating';

import { usePage } from '@util/card/page';
import { goTo } from '@util/navigation/navigate';
import { space } from '@util/theme';

import type { ReactElement } from 'react';

const MOST_THREADS = 3;

/** Under the card: the way back to what a guest has sent, also when the card is no longer open, and to erasing it. */
export default function GuestLinks(): ReactElement | null {
    const { t } = useTranslation();
    const { user, conversations } = useAccount();
    const placeId = usePage(({ card }) => (card.state === 'open' ? card.place?.id : undefined));
    const feedback = useStore(conversations.cache, (cache) => cache.feedback);
    // The card itself leads to today's rating.
    const isRatingShown = useEarlierRating(placeId ?? '', undefined) !== null;
    const threads = [...feedback.values()]
        .filter((item) => !placeId || (item.placeId === placeId && !(isRatingShown && item.kind === 'rating')))
        .sort((a, b) => b.movedAt.localeCompare(a.movedAt))
        .slice(0, MOST_THREADS);
    if (user.id === '') return null;

    return (
        <View style={styles.links}>
            {threads.map(({ id, placeName }) => (
                <Button
                    key={id}
                    kind='plain'
                    icon='chatbubbles-outline'
                    label={t('card.conversation', { name: placeName })}
                    onPress={() => goTo('Thread', { feedbackId: id })}
                />
            ))}
            {user.isGuest ? (
                <EraseGuest />
            ) : (
                <Button kind='plain' label={t('card.openApp')} onPress={() => goTo('Nearby')} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    links: { marginTop: 'auto', gap: space.xs }
});
