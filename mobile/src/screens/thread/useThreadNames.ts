import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useFormats } from '@hooks/useFormats';

import type { Feedback } from '@quietword/contract';

/** What a thread is called. For the business the spot leads, since that is where somebody has to go. */
export function useThreadNames(feedback: Feedback | undefined): { title: string; subtitle?: string } {
    const { t } = useTranslation();
    const formats = useFormats();
    const { user } = useAccount();
    if (!feedback) return { title: t('thread.title') };

    const { spot, consumerName, placeName } = feedback;
    const spotName = spot ? formats.spot(spot) : undefined;
    if (user.role === 'consumer') return { title: placeName, subtitle: spotName };
    return { title: [spotName, consumerName].filter(Boolean).join(' · ') || t('common.guest'), subtitle: placeName };
}
