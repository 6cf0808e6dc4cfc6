import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import LanguagePicker from '@components/language/LanguagePicker';
import ScrollBody from '@components/layout/ScrollBody';
import CardClosed from '@components/status/CardClosed';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { sizes, space, weights } from '@util/theme';

import type { Card, PlaceDetail } from '@quietword/contract';
import type { ReactElement, ReactNode } from 'react';

interface FrontProps {
    card: Card;
    /** What only this browser knows, such as the guest's conversation. */
    below?: ReactNode;
    /** The stars and all around them, for a card that is open. */
    children: (place: PlaceDetail) => ReactElement;
}

/** The first screen. The server draws it too, so it knows of no session. */
export default function Front({ card, below, children }: FrontProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { state, place } = card;

    const brand = place ? {} : ({ role: 'heading', 'aria-level': 1 } as const);

    return (
        <ScrollBody>
            <View style={styles.top}>
                <Text {...brand} variant='name' tone='accent' maxFontSizeMultiplier={1} style={styles.brand}>
                    {t('common.appName')}
                </Text>
                <LanguagePicker />
            </View>
            <View style={styles.middle}>
                {state === 'open' && place && children(place)}
                {state !== 'open' && place && (
                    <UserText role='heading' aria-level={1} variant='title' centered>
                        {place.name}
                    </UserText>
                )}
                {state !== 'open' && (
                    <CardClosed state={state}>
                        {state === 'upcoming' && place?.startsAt && (
                            <Text centered>
                                {t('card.startsAt', {
                                    date: formats.time(place.startsAt, { ...WHEN, timeZone: place.timeZone })
                                })}
                            </Text>
                        )}
                    </CardClosed>
                )}
            </View>
            {below}
        </ScrollBody>
    );
}

const WHEN = { dateStyle: 'medium', timeStyle: 'short' } as const;

const styles = StyleSheet.create({
    top: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginTop: -space.s,
        marginBottom: -space.m
    },
    brand: { fontWeight: weights.bold },
    // A fixed share of the window, so that what is added below moves no star under a finger.
    middle: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.listPane,
        marginTop: 'max(0px, 25vh - 150px)'
    } as object
});
