import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Route, routes } from '@quietword/contract';

import { ROOT } from '../processes';

import type { OutputChunk, Plugin } from 'rolldown';

const { resolve } = createRequire(join(ROOT, 'mobile/index.ts'));

function isPlainData(value: unknown): boolean {
    if (value === null || typeof value !== 'object') return typeof value !== 'function';
    const isBare = Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
    return isBare && Object.values(value).every(isPlainData);
}

const exportsOf = (file: string): Promise<Record<string, unknown>> =>
    import(pathToFileURL(file).href) as Promise<Record<string, unknown>>;

/** A schema file may pass on a file of rules, which stays as it is. */
async function constantsOf(file: string): Promise<string> {
    const passedOn = [...readFileSync(file, 'utf8').matchAll(/^export \* from '(.+)';$/gm)];
    const rules = await Promise.all(passedOn.map(([, path]) => exportsOf(join(dirname(file), `${path}.ts`))));
    const constants = Object.entries(await exportsOf(file))
        .filter(([name, value]) => isPlainData(value) && !rules.some((rule) => name in rule))
        .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`);
    return [...passedOn.map(([line]) => line), ...constants].join('\n');
}

const ROUTES = '__ROUTES__';

/**
 * The contract without zod. The schema files keep their plain constants, so importing a schema fails the build. Of the
 * routes, those stay that some module names, with what a call needs.
 */
export function contractWithoutSchemas(): Plugin {
    const words = new Set<string>();

    return {
        name: 'contract without schemas',
        load: {
            filter: { id: /contract[\\/]src[\\/](schemas[\\/]\w+|routes[\\/]index)\.ts$/ },
            handler: (file) => (file.endsWith('index.ts') ? `export const routes = ${ROUTES};` : constantsOf(file))
        },
        transform: {
            filter: { id: { exclude: /node_modules/ } },
            handler: (code) => code.match(/\w+/g)?.forEach((word) => words.add(word))
        },
        renderChunk(code) {
            const named = Object.entries<Route>(routes)
                .filter(([name]) => words.has(name))
                .map(([name, { method, path, access, file, reply }]) => [
                    name,
                    { method, path, access: access === 'anyone' ? access : undefined, file, reply: reply && 1 }
                ]);
            return code.replace(ROUTES, JSON.stringify(Object.fromEntries(named)));
        }
    };
}

const ICON = '\0icon:';
const ICON_FOLDER = join(dirname(resolve('ionicons')), 'svg');
const NOT_ICONS = ['text', 'radio', 'checkbox'];
const iconFile = (name: string): string => join(ICON_FOLDER, `${name}.svg`);

/** A single word, such as 'text' or 'radio', counts only where the line speaks of an icon, or the module lists them. */
function iconsNamedIn(code: string): string[] {
    const listsIcons = code.includes('IconName');
    return code.split('\n').flatMap((line) =>
        Array.from(line.matchAll(/'([a-z][a-z-]+)'/g), ([, name = '']) => name)
            .filter((name) => name.includes('-') || listsIcons || /icon|name=|^\s*[?:] /i.test(line))
            .filter((name) => !NOT_ICONS.includes(name) && existsSync(iconFile(name)))
    );
}

const shapesOf = (name: string): string => readFileSync(iconFile(name), 'utf8').replace(/<\/?svg[^>]*>/g, '');

/** The icons that these scripts hold, by name. */
export function iconsIn(scripts: OutputChunk[]): Record<string, string> {
    const ids = scripts.flatMap(({ moduleIds }) => moduleIds).filter((id) => id.startsWith(ICON));
    return Object.fromEntries(ids.map((id) => id.slice(ICON.length)).map((name) => [name, shapesOf(name)]));
}

/**
 * Gives each module the icons that it names, so that an icon arrives with the first code that can show it. Those that
 * the page itself brings are left out.
 */
export function iconsOnDemand(inPage: Record<string, string>): Plugin {
    return {
        name: 'icons on demand',
        transform: {
            filter: { id: /mobile[\\/](src|card)[\\/].*\.tsx?$/, code: /icon/i },
            handler(code) {
                const names = [...new Set(iconsNamedIn(code))].filter((name) => !(name in inPage));
                return code + names.map((name) => `\nimport 'icon:${name}';`).join('');
            }
        },
        resolveId: { filter: { id: /^icon:/ }, handler: (id) => ({ id: `\0${id}`, moduleSideEffects: true }) },
        load(id) {
            if (!id.startsWith(ICON)) return null;
            const name = id.slice(ICON.length);
            const store = JSON.stringify(join(ROOT, 'mobile/src/util/card/iconShapes.ts'));
            const shapes = JSON.stringify(shapesOf(name));
            return `import { iconShapes } from ${store}; iconShapes[${JSON.stringify(name)}] = ${shapes};`;
        }
    };
}

const TOO_HEAVY =
    /^(zod|axios|i18next|date-fns|expo|expo-.*|@expo|@tanstack|@shopify|@react-navigation|react-native-(?!web).*)(\/|$)/;

export const noHeavyLibraries: Plugin = {
    name: 'no heavy libraries',
    resolveId: {
        filter: { id: TOO_HEAVY },
        handler(id, importer) {
            this.error(`${importer} brings ${id} into the card page. Put it behind a module with a .card.ts twin.`);
        }
    }
};
