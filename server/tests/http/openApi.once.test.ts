import { routes } from '@quietword/contract';
import { execa } from 'execa';
import { expect, test } from 'vitest';

test('the OpenAPI document has every route, with each of its path parameters', async () => {
    const cwd = new URL('../..', import.meta.url);
    const { stdout } = await execa(process.execPath, ['--import', 'tsx', 'tools/openApi.ts'], { cwd });
    const operations = Object.entries<any>(JSON.parse(stdout).paths).flatMap(([path, methods]) =>
        Object.values<any>(methods).map((operation) => ({ path, ...operation }))
    );

    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(routes).sort());
    for (const { path, parameters } of operations) {
        const declared = parameters.filter((parameter) => parameter.in === 'path').map(({ name }) => `{${name}}`);
        expect(declared, path).toEqual(path.match(/{\w+}/g) ?? []);
    }
});
