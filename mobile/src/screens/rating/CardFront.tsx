import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import StarPicker from '@components/controls/StarPicker';
import Logo from '@components/images/Logo';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { palette, radii, space } from '@util/theme';

import OfferNotice from '../rewards/OfferNotice';

import type { Card, PlaceDetail } from '@quietword/contract';
import type { ReactElement, ReactNode } from 'react';

interface CardFrontProps {
    place: PlaceDetail;
    spot: Card['spot'];
    score: number | null;
    /** Someone with no account, as whoever scans a card is until it is known otherwise. */
    isGuest?: boolean;
    onScore: (score: number) => void;
    onCall: () => void;
    /** In place of the stars, for a guest who has rated already. */
    children?: ReactNode;
}

/** A card's first screen. It knows of no account, so that the server can draw it ahead. */
export default function CardFront(props: CardFrontProps): ReactElement {
    const { place, spot, score, isGuest = true, onScore, onCall, children } = props;
    const { t } = useTranslation();
    const formats = useFormats();

    return (
        <View style={styles.front}>
            <View style={styles.place}>
                <Logo name={place.name} url={place.logoUrl} size={64} />
                <UserText role='heading' aria-level={1} variant='title' centered>
                    {place.name}
                </UserText>
                {spot && (
                    <View style={styles.spot}>
                        <Text variant='name' centered>
                            {formats.spot(spot)}
                        </Text>
                    </View>
                )}
            </View>
            {children || (
                <View style={styles.stars}>
                    <Text role='heading' aria-level={2} variant='heading' centered>
                        {t('rate.score')}
                    </Text>
                    <StarPicker isOverall label={t('rate.score')} value={score} onChange={onScore} />
                    <Text variant='caption' tone='muted' centered>
                        {t('card.private')}
                    </Text>
                </View>
            )}
            {spot && <Button kind='outlined' icon='hand-left-outline' label={t('card.sendSomeone')} onPress={onCall} />}
            {place.offer && !children && <OfferNotice offer={place.offer} isGuest={isGuest} />}
        </View>
    );
}

const styles = StyleSheet.create({
    front: { gap: space.l },
    place: { alignItems: 'center', gap: space.s },
    spot: {
        maxWidth: '100%',
        paddingHorizontal: space.m,
        paddingVertical: space.xs,
        borderRadius: radii.pill,
        backgroundColor: palette.wash
    },
    stars: { gap: space.xs }
});
