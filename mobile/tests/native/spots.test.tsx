import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';

import { tap } from '../support/onSite';
import { renderApp } from '../support/renderApp';
import { callAs, makePlace, makeUser } from '../support/seed';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const press = (name: string | RegExp) => tap('button', name);

async function openSpots(name?: string) {
    const owner = await makeUser('business');
    const place = await makePlace(owner, name ? { name } : {});
    await renderApp({ session: owner, path: `/places/${place.id}/spots` });
    return () => callAs(owner, 'listSpots', { params: { id: place.id }, query: {} });
}

async function printed() {
    jest.mocked(printAsync).mockClear();
    await press('Print');
    await waitFor(() => expect(printAsync).toHaveBeenCalled());
    return jest.mocked(printAsync).mock.calls[0][0];
}

test("the whole place's card is printed with its name as text", async () => {
    await openSpots('<b>Río</b>');
    await press(/Card for the whole place/);

    const { html } = await printed();
    expect(html).toContain('&#60;b&#62;Río');
    expect(html).toContain('<svg');
});

test('typed spots are added, and their cards go to the printer at the size of the chosen paper', async () => {
    const spots = await openSpots();
    await press('Add spots');
    fireEvent.changeText(screen.getByLabelText('Numbers or names'), '1-3, <i>');
    await press('Save');
    await tap('radio', 'A4');

    const { html, width, height } = await printed();
    expect([width, height]).toEqual([595, 842]);
    expect(html).not.toContain('<i>');
    const { items } = await spots();
    expect(items.map(({ code }) => html.includes(code))).toEqual([true, true, true, true]);
});
