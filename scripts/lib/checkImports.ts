import { readFileSync } from 'node:fs';
import { posix } from 'node:path';

import { globSync } from 'tinyglobby';
import ts from 'typescript';

import { ROOT } from './processes';

/** Fails when files import each other in a circle, types included. ESLint holds the order of the folders. */
export async function checkImports(): Promise<void> {
    const files = new Set(globSync('{client,server}/src/**/*.ts', { cwd: ROOT }));
    const cleared = new Set<string>();

    function importsOf(file: string): string[] {
        const { importedFiles } = ts.preProcessFile(readFileSync(posix.join(ROOT, file), 'utf8'));
        return importedFiles
            .map(({ fileName }) => posix.join(posix.dirname(file), fileName))
            .flatMap((path) => [`${path}.ts`, `${path}/index.ts`])
            .filter((path) => files.has(path));
    }

    function circlesFrom(file: string, trail: string[]): string[] {
        if (trail.includes(file)) return [[...trail.slice(trail.indexOf(file)), file].join(' > ')];
        if (cleared.has(file)) return [];
        const circles = importsOf(file).flatMap((next) => circlesFrom(next, [...trail, file]));
        cleared.add(file);
        return circles;
    }

    const circles = new Set([...files].flatMap((file) => circlesFrom(file, [])));
    if (circles.size > 0) throw new Error(`Files import each other in a circle:\n${[...circles].join('\n')}`);
}
