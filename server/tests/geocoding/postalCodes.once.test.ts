import { expect, it } from 'vitest';

import { asPostalCode, postalCodeIn } from '../../src/geocoding/postalCodes';

it.each([
    ['Calle Mayor 1, 28013 Madrid', '28 013'],
    ['Calle Mayor 12 28013 Madrid', '28.013'],
    ['12345 Sample Blvd, Austin, TX 78701-1234', '78701'],
    ['1600 Sample Ave Washington DC 20500', '20500-0003'],
    ['28013 Madrid, España', '28013'],
    ['2 The Mall, London SW1A 1AA, UK', 'sw1a1aa'],
    ['5 King St, Toronto ON M5V 2T6', 'm5v-2t6'],
    ['Dame St, Dublin D02 X285', 'd02x285'],
    ['Dam 1, 1012 JS Amsterdam', '1012js'],
    ['Rynek 3, 31-042 Kraków', '31042'],
    ['Storgatan 5, 114 55 Stockholm', '11455'],
    ['Av. Paulista, 1578, São Paulo, 01310-200', '01310200'],
    ['MG Road, Bengaluru 560 001', '560001'],
    ['〒１５０−０００２ 東京都渋谷区2-21-1', '150-0002'],
    ['〒100-0005 東京都千代田区', '１００ー０００５'],
    ['101000, Москва, Тверская 7', '101000']
])('finds the code of %s when %s is typed', (address, typed) => {
    expect(postalCodeIn(address)).not.toBeNull();
    expect(postalCodeIn(address)).toBe(asPostalCode(typed));
});

it.each(['Calle Mayor 112, Madrid', '221B Baker Street', 'Sol 5'])('finds none in %s', (address) => {
    expect(postalCodeIn(address)).toBeNull();
});
