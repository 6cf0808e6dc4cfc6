import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isPointerEventEnabled } from '@testing-library/react-native/build/helpers/pointer-events';

import { gps } from './gps';
import { callAs, makePlace, makeUser } from './seed';

export async function tap(role: string, name: string | RegExp) {
    const target = () => screen.getByRole(role, { name });
    await waitFor(() => expect(isPointerEventEnabled(target())).toBe(true));
    fireEvent.press(target());
}

export const feedbackOf = async (user) => (await callAs(user, 'listFeedback', { query: {} })).items;

/** The server is shared, so each test gets a place of its own, far from the others. */
export async function visit() {
    const [guest, owner] = await Promise.all([makeUser('consumer'), makeUser('business')]);
    const place = await makePlace(owner, { lat: 50 * Math.random(), lng: 10 + 150 * Math.random() });
    const coords = { latitude: place.lat, longitude: place.lng, accuracy: 10 };
    Object.assign(gps, { permission: { granted: true }, hasServices: true, mocked: false, coords });
    return { guest, owner, place };
}
