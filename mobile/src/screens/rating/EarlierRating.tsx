import { useTranslation } from 'react-i18next';

import Button from '@components/Button';
import Text from '@components/Text';

import type { Earlier } from './useEarlierRating';
import type { ReactElement } from 'react';

interface EarlierRatingProps {
    earlier: Earlier;
}

export default function EarlierRating({ earlier: { isWaiting, open } }: EarlierRatingProps): ReactElement {
    const { t } = useTranslation();

    return (
        <>
            <Text centered>{t(isWaiting ? 'thread.waiting' : 'common.errors.already_rated')}</Text>
            <Button kind='outlined' label={t(isWaiting ? 'nearby.showRating' : 'thanks.openChat')} onPress={open} />
        </>
    );
}
