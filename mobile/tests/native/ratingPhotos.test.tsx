import { Blob } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Picker from 'expo-image-picker';

import { photoFiles } from '@util/photos/photoFiles';

import { feedbackOf, tap, visit } from '../support/onSite';
import { renderApp } from '../support/renderApp';

const PICKED = { canceled: false, assets: [{ uri: 'file:///mock/cache/IMG_1.heic' }] };
const mockPicture = readFileSync(`${__dirname}/../../assets/mark.png`);
const mockSaved = jest.fn();

jest.mock('expo-location', () => require('../support/gps').location);
jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(async () => null)
}));
jest.mock('expo-image-manipulator', () => {
    function manipulate() {
        let size = { width: 3000, height: 4000 };
        const context = {
            resize: (next) => ((size = next), context),
            release() {},
            renderAsync: async () => ({
                ...size,
                release() {},
                async saveAsync({ format }) {
                    const { File, Paths } = require('expo-file-system');
                    const file = new File(Paths.cache, 'saved.jpg');
                    file.write(new Uint8Array(mockPicture));
                    mockSaved({ format, ...size });
                    return { uri: file.uri };
                }
            })
        };
        return context;
    }
    return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

// On a phone, the network layer reads the file that a form's part describes.
const { append } = FormData.prototype;
FormData.prototype.append = function (name, { uri, type, name: fileName }: any) {
    append.call(this, name, new Blob([new File(uri).bytesSync()], { type }) as any, fileName);
};

const documents = () => Paths.document.list().map(({ name }) => name);

async function reachPhotoStep() {
    const people = await visit();
    await renderApp({ session: people.guest });
    await tap('radio', '2 stars');
    fireEvent.changeText(await screen.findByLabelText(/Your words/), 'Cold soup');
    return people;
}

async function submit() {
    await tap('button', 'Next');
    await tap('radio', 'No');
    await tap('button', 'Submit');
    await screen.findByText(/Sent to/);
}

test('a photo is shrunk, kept outside the cache until it is sent, then erased', async () => {
    const { owner } = await reachPhotoStep();
    jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValue(PICKED as any);
    await tap('button', 'Choose a photo');
    await tap('button', 'Remove photo');
    expect(documents()).toEqual([]);

    await tap('button', 'Choose a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    expect(mockSaved).toHaveBeenLastCalledWith({ format: 'jpeg', width: 810, height: 1080 });
    expect([documents().length, Paths.cache.list().length]).toEqual([1, 0]);

    await submit();
    await waitFor(async () => expect(await feedbackOf(owner)).toMatchObject([{ photoUrl: expect.any(String) }]));
    await waitFor(() => expect(documents()).toEqual([]));
});

test('when the system closes the app behind the camera, it reopens on the rating with the photo', async () => {
    const { guest, owner } = await reachPhotoStep();
    jest.mocked(Picker.launchCameraAsync).mockReturnValue(new Promise(() => {}));
    await tap('button', 'Take a photo');
    await waitFor(() => expect(Picker.launchCameraAsync).toHaveBeenCalled());
    cleanup();

    jest.mocked(Picker.getPendingResultAsync).mockResolvedValueOnce(PICKED as any);
    await renderApp({ session: guest });
    await screen.findByRole('button', { name: 'Remove photo' });
    await submit();

    await waitFor(async () =>
        expect(await feedbackOf(owner)).toMatchObject([{ text: 'Cold soup', photoUrl: expect.any(String) }])
    );
});

test.each([
    [
        'the camera',
        () => jest.mocked(Picker.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as any)
    ],
    [
        "an old Android's storage",
        () => jest.mocked(Picker.launchCameraAsync).mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' })
    ]
])('with %s denied, the rating goes without a photo', async (_, deny) => {
    const { owner } = await reachPhotoStep();
    deny();

    await tap('button', 'Take a photo');
    await screen.findByText(/Photo access is off/);
    await submit();

    expect(await feedbackOf(owner)).toMatchObject([{ text: 'Cold soup', photoUrl: null }]);
});

test("a kept photo is found after an update has moved the app's folder", async () => {
    const storedAs = 'file:///earlier/Documents/soup.jpg';
    new File(Paths.document, 'soup.jpg').write('soup');

    expect(await photoFiles.formOf(storedAs)).not.toBeNull();
    photoFiles.discard(storedAs);
    expect(await photoFiles.formOf(storedAs)).toBeNull();
});
