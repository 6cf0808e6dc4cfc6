import { useTranslation } from 'react-i18next';

import Icon from '@components/images/Icon';
import Stars from '@components/images/Stars';
import Text from '@components/text/Text';

import { sizes } from '@util/theme';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface OpinionProps {
    feedback: Feedback;
    large?: boolean;
}

/** For a `Line`: the stars and the type, or that it is a call. */
export default function Opinion({ feedback: { score, opinionType }, large }: OpinionProps): ReactElement {
    const { t } = useTranslation();
    const size = large ? sizes.icon : sizes.smallIcon;

    return (
        <>
            {score === null ? <Icon name='hand-left-outline' size={size} /> : <Stars score={score} size={size} />}
            <Text variant={large ? 'name' : 'label'}>
                {opinionType === null ? t('thread.call') : t(`common.opinionTypes.${opinionType}`)}
            </Text>
        </>
    );
}
