import {
    type FieldProblem,
    offerInput,
    type OfferKind,
    offerProblem,
    type RewardOffer,
    type RouteRequest
} from '@quietword/contract';

import { assertFormValid, changesFrom } from '../typed/changes';
import { readNumber, writeNumber } from '../typed/numbers';

type OfferBody = RouteRequest<'createOffer'>['body'];

/** An offer as its form holds it. */
export interface OfferFields {
    title: string;
    description: string;
    kind: OfferKind;
    value: string;
    currency: string;
    expiryDays: string;
    stock: string;
    auto: boolean;
}

export const blankOffer: OfferFields = {
    title: '',
    description: '',
    kind: 'percent',
    value: '',
    currency: '',
    expiryDays: '30',
    stock: '',
    auto: false
};

export function offerFieldsOf(offer: RewardOffer, locale: string): OfferFields {
    return {
        title: offer.title,
        description: offer.description,
        kind: offer.kind,
        value: offer.kind === 'gift' ? '' : writeNumber(offer.value, locale),
        currency: offer.currency ?? '',
        expiryDays: String(offer.expiryDays),
        stock: String(offer.stock ?? ''),
        auto: offer.auto
    };
}

export function offerBodyOf(fields: OfferFields, locale: string): OfferBody {
    const problems: FieldProblem[] = [];
    function numberIn(field: 'value' | 'expiryDays' | 'stock'): number {
        const read = readNumber(fields[field], locale);
        if (typeof read === 'number') return read;
        problems.push({ field, reason: read });
        return NaN;
    }
    const body = {
        ...fields,
        value: fields.kind === 'gift' ? 0 : numberIn('value'),
        currency: fields.kind === 'fixed' ? fields.currency : null,
        expiryDays: numberIn('expiryDays'),
        stock: fields.stock.trim() === '' ? null : numberIn('stock')
    };
    assertFormValid(offerInput, body, [...problems, offerProblem(body)]);
    return body;
}

/** Only what was changed, so that an edit can't bring back stock that was given out meanwhile. */
export function offerChangeOf(offer: RewardOffer, fields: OfferFields, locale: string): Partial<OfferBody> {
    return changesFrom<OfferBody>(offer, offerBodyOf(fields, locale));
}
