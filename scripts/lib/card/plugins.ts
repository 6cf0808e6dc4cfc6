import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { ROOT } from '../processes';

import type { Route } from '@quietword/contract';
import type { Plugin } from 'rolldown';

const { resolve } = createRequire(join(ROOT, 'mobile/index.ts'));

function isPlainData(value: unknown): boolean {
    if (value === null || typeof value !== 'object') return typeof value !== 'function';
    const isBare = Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
    return isBare && Object.values(value).every(isPlainData);
}

const exportsOf = (file: string): Promise<Record<string, unknown>> =>
    import(pathToFileURL(file).href) as Promise<Record<string, unknown>>;

/** A schema file may pass on a file of rules, which stays as it is. */
async function constantsOf(file: string, exported: Record<string, unknown>): Promise<string> {
    const passedOn = [...readFileSync(file, 'utf8').matchAll(/^export \* from '(.+)';$/gm)];
    const rules = await Promise.all(passedOn.map(([, path]) => exportsOf(join(dirname(file), `${path}.ts`))));
    const constants = Object.entries(exported)
        .filter(([name, value]) => isPlainData(value) && !rules.some((rule) => name in rule))
        .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`);
    return [...passedOn.map(([line]) => line), ...constants].join('\n');
}

/**
 * The contract without zod: the schema files keep their plain constants, and the routes keep what a call needs.
 * Importing a schema from the card page therefore fails the build.
 */
export const contractWithoutSchemas: Plugin = {
    name: 'contract without schemas',
    load: {
        filter: { id: /contract[\\/]src[\\/](schemas[\\/]\w+|routes[\\/]index)\.ts$/ },
        async handler(file) {
            const { routes, ...others } = await exportsOf(file);
            if (!routes) return constantsOf(file, others);
            const slim = Object.entries(routes as Record<string, Route>)
                .filter(([, { access }]) => String(access) !== 'operator')
                .map(([name, { method, path, access, file, reply }]) => [
                    name,
                    { method, path, access: access === 'anyone' ? access : undefined, file, reply: reply && 1 }
                ]);
            return `export const routes = ${JSON.stringify(Object.fromEntries(slim))};`;
        }
    }
};

const ICON = '\0icon:';
const ICON_FOLDER = join(dirname(resolve('ionicons')), 'svg');
const iconFile = (name: string): string => join(ICON_FOLDER, `${name}.svg`);

/** A single word, such as 'text' or 'radio', counts only on a line that speaks of an icon. */
function iconsNamedIn(code: string): string[] {
    return code.split('\n').flatMap((line) =>
        Array.from(line.matchAll(/'([a-z][a-z-]+)'/g), ([, name = '']) => name)
            .filter((name) => name.includes('-') || /icon|name=|^\s*[?:] /i.test(line))
            .filter((name) => existsSync(iconFile(name)))
    );
}

/** Gives each module the icons that it names, so that an icon arrives with the first code that can show it. */
export const iconsOnDemand: Plugin = {
    name: 'icons on demand',
    transform: {
        filter: { id: /mobile[\\/](src|card)[\\/].*\.tsx?$/, code: /icon/i },
        handler(code) {
            return code + [...new Set(iconsNamedIn(code))].map((name) => `\nimport 'icon:${name}';`).join('');
        }
    },
    resolveId: { filter: { id: /^icon:/ }, handler: (id) => ({ id: `\0${id}`, moduleSideEffects: true }) },
    load(id) {
        if (!id.startsWith(ICON)) return null;
        const name = id.slice(ICON.length);
        const shapes = readFileSync(iconFile(name), 'utf8').replace(/<\/?svg[^>]*>/g, '');
        const store = JSON.stringify(join(ROOT, 'mobile/src/util/card/iconShapes.ts'));
        return `import { iconShapes } from ${store}; iconShapes[${JSON.stringify(name)}] = ${JSON.stringify(shapes)};`;
    }
};

const TOO_HEAVY =
    /^(zod|axios|i18next|date-fns|expo|expo-.*|@expo|@tanstack|@shopify|@react-navigation|react-native-(?!web).*)(\/|$)/;

export const noHeavyLibraries: Plugin = {
    name: 'no heavy libraries',
    resolveId: {
        filter: { id: TOO_HEAVY },
        handler(id, importer) {
            this.warn(`${importer} brings ${id} into the card page. Put it behind a module with a .card.ts twin.`);
            return { id, external: true };
        }
    }
};
