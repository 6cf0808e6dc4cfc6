import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useFormats } from '@hooks/useFormats';

import Notice from '@components/status/Notice';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import type { RewardOffer } from '@quietword/contract';
import type { ReactElement, ReactNode } from 'react';

interface OfferNoticeProps {
    offer: RewardOffer;
    /** Someone with no account has to confirm an address first, and is told so beforehand. */
    isGuest: boolean;
    /** In place of the offer's words as they were written. */
    children?: ReactNode;
}

export default function OfferNotice({ offer, isGuest, children }: OfferNoticeProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    if (offer.alreadyEarned) return <Notice icon='gift-outline' text={t('reward.already_rewarded')} />;

    return (
        <Notice icon='gift-outline' text={t(offer.auto ? 'placeDetail.offer' : 'placeDetail.manualOffer')}>
            <View>
                {children ?? (
                    <>
                        <UserText variant='name' inRow>
                            {offer.title}
                        </UserText>
                        {offer.description !== '' && <UserText inRow>{offer.description}</UserText>}
                    </>
                )}
                <Text>{formats.worth(offer)}</Text>
                {offer.auto && isGuest && (
                    <Text variant='caption' tone='muted'>
                        {t('reward.needsAddress')}
                    </Text>
                )}
            </View>
        </Notice>
    );
}
