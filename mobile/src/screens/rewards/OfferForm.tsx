import { offerKinds, type RewardOffer, type RouteName } from '@quietword/contract';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useClientId } from '@hooks/useClientId';
import { useEdits } from '@hooks/useEdits';

import Button from '@components/controls/Button';
import Choice from '@components/controls/Choice';
import SwitchRow from '@components/controls/SwitchRow';
import EditsForm from '@components/forms/EditsForm';
import TextField from '@components/forms/TextField';
import Notice from '@components/status/Notice';
import Text from '@components/text/Text';

import { call } from '@util/account/session';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { goTo } from '@util/navigation/navigate';
import { blankOffer, offerBodyOf, offerChangeOf, type OfferFields, offerFieldsOf } from '@util/rewards/offerFields';
import { showToast } from '@util/toast';

import type { ComponentProps, ReactElement } from 'react';

interface OfferFormProps {
    placeId: string;
    offer?: RewardOffer;
    others: RewardOffer[];
}

const refreshes: RouteName[] = ['listOffers', 'getPlace'];
const TYPED = ['title', 'value', 'currency', 'description', 'expiryDays', 'stock'] as const;

export default function OfferForm({ placeId, offer, others }: OfferFormProps): ReactElement {
    const { t } = useTranslation();
    const locale = useReaderLanguage((reader) => reader.locale);
    const currency = others.find((other) => other.currency)?.currency ?? getLocales()[0]?.currencyCode ?? '';
    const edits = useEdits<OfferFields>(
        `offer.${offer?.id ?? placeId}`,
        offer ? offerFieldsOf(offer, locale) : { ...blankOffer, currency }
    );
    const { fields, change } = edits;
    const clientIdOf = useClientId();
    const replaced = fields.auto && offer?.active !== false && others.find(({ auto, active }) => auto && active);

    function leave(): void {
        showToast(t('common.saved'));
        goTo('Offers', { placeId });
    }

    const save = useAction(
        async () => {
            await (offer
                ? call('changeOffer', { params: { id: offer.id }, body: offerChangeOf(offer, fields, locale) })
                : call('createOffer', {
                      params: { id: placeId },
                      body: { ...offerBodyOf(fields, locale), clientId: clientIdOf(fields) }
                  }));
            leave();
            edits.discard();
        },
        { refreshes, fields: [...TYPED] }
    );
    const toggle = useAction(
        async ({ id, active }: RewardOffer) => {
            await call('changeOffer', { params: { id }, body: { active: !active } });
            if (!edits.hasEdits) leave();
        },
        { refreshes, toastsErrors: true }
    );
    const typed = (field: (typeof TYPED)[number]): Omit<ComponentProps<typeof TextField>, 'label'> => ({
        value: fields[field],
        onChangeText: (text) => change({ [field]: text }),
        ...save.field(field)
    });

    return (
        <EditsForm save={save} edits={edits}>
            {offer?.active === false && <Notice kind='waiting' icon='pause-circle' text={t('offers.stopped')} />}
            {offer && <Notice icon='information-circle-outline' text={t('offers.keepsTerms')} />}
            <TextField label={t('offers.name')} {...typed('title')} />
            <Choice
                label={t('offers.kind')}
                options={offerKinds.map((kind) => ({ value: kind, label: t(`offers.kinds.${kind}`) }))}
                value={fields.kind}
                onChange={(kind) => change({ kind })}
            />
            {fields.kind !== 'gift' && (
                <TextField
                    label={t(fields.kind === 'percent' ? 'offers.percent' : 'offers.amount')}
                    inputMode='decimal'
                    {...typed('value')}
                />
            )}
            {fields.kind === 'fixed' && (
                <TextField
                    label={t('offers.currency')}
                    hint={save.fieldError('currency') ? undefined : t('common.problems.not_currency')}
                    autoCapitalize='characters'
                    autoCorrect={false}
                    {...typed('currency')}
                />
            )}
            <TextField label={t('offers.description')} multiline {...typed('description')} />
            <TextField label={t('offers.expiryDays')} inputMode='numeric' {...typed('expiryDays')} />
            <TextField label={t('offers.stock')} hint={t('offers.stockHint')} inputMode='numeric' {...typed('stock')} />
            <SwitchRow
                label={t('offers.auto')}
                hint={t('offers.autoHint')}
                value={fields.auto}
                onChange={(auto) => change({ auto })}
            />
            <Text variant='caption' tone='muted'>
                {t('offers.shown')}
            </Text>
            {replaced && (
                <Notice kind='waiting' icon='swap-horizontal' text={t('offers.replaces', { title: replaced.title })} />
            )}
            {offer && (
                <Button
                    kind='outlined'
                    icon={offer.active ? 'pause' : 'play'}
                    label={t(offer.active ? 'offers.stop' : 'offers.restart')}
                    onPress={() => toggle.run(offer)}
                    isBusy={toggle.isBusy}
                />
            )}
        </EditsForm>
    );
}
