import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { phrasebookLanguages } from '@quietword/contract';
import { expect, test } from 'vitest';

test('the phone builds ask only for the permissions that the app uses, and say why in each language', () => {
    const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
    const output = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
        cwd: fileURLToPath(new URL('../..', import.meta.url)),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8'
    });
    const { locales, _internal } = JSON.parse(output);
    const { ios, android } = _internal.modResults;
    const asked = android.manifest.manifest['uses-permission']
        .filter(({ $ }: any) => $['tools:node'] !== 'remove')
        .map(({ $ }: any) => $['android:name'].replace('android.permission.', ''));

    // The local network is the development launcher's, and storage is the picker's up to Android 12.
    expect(
        Object.keys(ios.infoPlist)
            .flatMap((key) => key.match(/^NS(\w+)UsageDescription$/)?.[1] ?? [])
            .sort()
    ).toEqual(['Camera', 'LocalNetwork', 'LocationWhenInUse', 'Motion', 'PhotoLibrary']);
    expect(ios.infoPlist).toMatchObject(locales.en.ios);
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(expect.arrayContaining(Object.keys(locales)));
    expect([...ios.infoPlist.CFBundleLocalizations].sort()).toEqual(Object.keys(phrasebookLanguages).sort());
    // Expo writes each between quotation marks, unescaped.
    for (const reason of Object.values(locales).flatMap(({ ios }: any) => Object.values(ios)))
        expect(reason).toMatch(/^[^"\\]+$/);
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
    expect(android.strings.resources.string).toContainEqual(
        expect.objectContaining({
            _: 'light',
            $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' })
        })
    );
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(asked.sort()).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'CAMERA',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE'
    ]);
});
