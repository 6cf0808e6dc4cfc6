import { type ReactElement, useState } from 'react';

import { type FeedbackFilter, feedbackStates, opinionTypes, scores } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useApiPages } from '@hooks/useApi';
import { useEveryPage } from '@hooks/useEveryPage';

import Button from '@components/controls/Button';
import Chip from '@components/controls/Chip';
import ChipGroup from '@components/controls/ChipGroup';
import Choice, { type Option } from '@components/controls/Choice';
import Sheet from '@components/sheets/Sheet';

interface InboxFiltersProps {
    filter: FeedbackFilter;
    onChange: (filter: FeedbackFilter) => void;
}

interface Facet {
    field: 'placeId' | 'score' | 'opinionType' | 'state';
    label: string;
    options: Option<string | number | undefined>[];
}

const SWITCHES = [
    ['unread', 'inbox.isUnread'],
    ['needsReply', 'inbox.needsReply']
] as const;

export default function InboxFilters({ filter, onChange }: InboxFiltersProps): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const places = useEveryPage(useApiPages('listWorkplaces', { query: {} }));
    const facets: Facet[] = [
        {
            field: 'placeId',
            label: t('inbox.place'),
            options: places.items.map(({ id, name }) => ({ value: id, label: name }))
        },
        {
            field: 'score',
            label: t('inbox.score'),
            options: scores.map((value) => ({ value, label: t('common.stars', { count: value }) }))
        },
        {
            field: 'opinionType',
            label: t('inbox.opinionType'),
            options: opinionTypes.map((value) => ({ value, label: t(`common.opinionTypes.${value}`) }))
        },
        {
            field: 'state',
            label: t('inbox.state'),
            options: feedbackStates.map((value) => ({ value, label: t(`common.feedbackStates.${value}`) }))
        }
    ];

    return (
        <>
            <ChipGroup label={t('inbox.filters')} scrolls>
                <Chip icon='options-outline' label={t('inbox.filters')} onPress={() => setOpen(true)} />
                {facets.map(({ field, options }) => {
                    const chosen = options.find(({ value }) => value === filter[field]);
                    const clear = (): void => onChange({ ...filter, [field]: undefined });
                    return chosen && <Chip key={field} role='checkbox' selected label={chosen.label} onPress={clear} />;
                })}
                {SWITCHES.map(([field, label]) => (
                    <Chip
                        key={field}
                        role='checkbox'
                        label={t(label)}
                        selected={filter[field] === true}
                        onPress={() => onChange({ ...filter, [field]: filter[field] ? undefined : true })}
                    />
                ))}
            </ChipGroup>
            {isOpen && (
                <Sheet
                    title={t('inbox.filters')}
                    onClose={() => setOpen(false)}
                    footer={<Button label={t('inbox.show')} onPress={() => setOpen(false)} />}
                >
                    {facets
                        .filter(({ options }) => options.length > 1)
                        .map(({ field, label, options }) => (
                            <Choice
                                key={field}
                                label={label}
                                options={[{ value: undefined, label: t('common.all') }, ...options]}
                                value={filter[field]}
                                onChange={(value) => onChange({ ...filter, [field]: value })}
                            />
                        ))}
                </Sheet>
            )}
        </>
    );
}
