import { useTranslation } from 'react-i18next';

import { useIsWide } from '@hooks/useIsWide';

import EmptyState from '@components/status/EmptyState';

import InboxList from './InboxList';

import type { ReactElement } from 'react';

/** In a wide window the list is in `InboxPanes`, and this is the empty pane beside it. */
export default function Inbox(): ReactElement {
    const { t } = useTranslation();

    return useIsWide() ? <EmptyState icon='chatbubbles-outline' title={t('inbox.choose')} /> : <InboxList />;
}
