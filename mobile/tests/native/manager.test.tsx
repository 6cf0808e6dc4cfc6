import { Platform } from 'react-native';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { shareAsync } from 'expo-sharing';

import { renderApp } from '../support/renderApp';
import { callAs, makePlace, makeThread, makeUser } from '../support/seed';

const mockFiles = new Map<string, Buffer>();

jest.mock('expo-camera', () => ({
    Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
    CameraView: (props: object) => require('react').createElement('Camera', { ...props, testID: 'camera' })
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-map-clustering', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: function (folder: string, name: string) {
        const uri = `${folder}/${name}`;
        const write = (content: string, { encoding }: any) => mockFiles.set(uri, Buffer.from(content, encoding));
        return { uri, create() {}, write };
    }
}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: (props: object) => require('react').createElement('Picker', { ...props, testID: 'picker' }),
    DateTimePickerAndroid: { open: jest.fn() }
}));
// Node has neither a phone's Blob replies nor its FileReader, so a Buffer stands in for the Blob.
jest.mock('axios', () => {
    const axios = jest.requireActual('axios');
    const http = axios.getAdapter('http');
    axios.defaults.adapter = (config: any) =>
        http(config.responseType === 'blob' ? { ...config, responseType: 'arraybuffer' } : config);
    const { create } = axios;
    axios.create = (options: object) => create({ ...options, adapter: axios.defaults.adapter });
    return axios;
});
Object.assign(globalThis, {
    FileReader: class {
        result = '';
        onload() {}
        readAsDataURL(bytes: Buffer) {
            this.result = `data:text/csv;base64,${bytes.toString('base64')}`;
            this.onload();
        }
    }
});

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function scan(data: string) {
    const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
    act(() => [1, 2, 3].forEach(() => onBarcodeScanned({ data })));
}

test('a scan redeems a reward once, and a second scan says so', async () => {
    const { guest, owner, place, feedback } = await makeThread();
    const body = { title: 'Any cake', kind: 'percent', value: 10, expiryDays: 7, auto: false };
    const offer = await callAs(owner, 'createOffer', { params: { id: place.id }, body });
    const { code } = await callAs(owner, 'grantReward', { params: { id: feedback.id }, body: { offerId: offer.id } });
    await renderApp({ session: owner, path: '/redeem' });

    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    await press('Scan QR code');
    await scan(code);
    await screen.findByText('10% off');
    expect((await callAs(guest, 'listRewards', { query: {} })).items[0].state).toBe('redeemed');

    await press('Scan QR code');
    await scan(code);
    await screen.findByText('Already used.');
    screen.getByText(/^Redeemed on /);

    await press('Scan QR code');
    await screen.findByTestId('camera');
    fireEvent.press(screen.getByLabelText('My Places'));
    await waitFor(() => expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull());
});

test('the CSV reaches the share sheet with its byte order mark', async () => {
    const { owner } = await makeThread();
    await renderApp({ session: owner, path: '/reports' });

    await press('Export CSV');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());

    const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
    const csv = mockFiles.get(uri)!;
    expect(options).toMatchObject({ mimeType: 'text/csv' });
    expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(csv.toString().trim().split('\n')).toHaveLength(1 + 7);
});

test("a screen reader steps through a chart's days", async () => {
    const { owner } = await makeThread();
    await renderApp({ session: owner, path: '/reports' });
    const chart = await screen.findByLabelText('Ratings');
    expect(chart).toHaveAccessibilityValue({ text: /: 1$/ });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: /: No ratings$/ });
});

test("a picked date is saved in the place's time zone", async () => {
    const owner = await makeUser('business');
    const dates = { startsAt: '2040-03-01T01:00:00Z', endsAt: '2040-03-02T01:00:00Z' };
    const place = await makePlace(owner, { kind: 'event', lat: 35.68, lng: 139.76, ...dates });
    await renderApp({ session: owner, path: `/places/${place.id}/edit` });
    const picked = new Date('2040-03-05T18:30Z');

    await press(/Mar 2, 2040.*10:00/);
    if (Platform.OS === 'ios') {
        act(() => screen.getByTestId('picker').props.onValueChange({}, picked));
    } else {
        for (const mode of ['date', 'time']) {
            const dialog: any = jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
            expect(dialog).toMatchObject({ mode, timeZoneName: 'UTC' });
            act(() => dialog.onValueChange({}, picked));
        }
    }
    await press('Save');
    await screen.findByText('Saved');

    const saved = await callAs(owner, 'getPlace', { params: { id: place.id } });
    expect(saved).toMatchObject({ startsAt: place.startsAt, endsAt: '2040-03-05T09:30:00.000Z' });
});
