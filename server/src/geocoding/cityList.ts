import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { Coordinates } from '@quietword/contract';

/** A GeoNames city under one of its names. */
export interface City extends Coordinates {
    name: string;
    searchName: string;
    country: string;
    region: string;
    population: number;
    /** False for a name in another language or spelling. */
    isMainName: boolean;
}

/** Written by `tools/cities.ts`, and read on demand, so that the list takes no memory. */
export const CITY_FOLDER = new URL('cities/', import.meta.url);
export const CITY_FILES = Array.from({ length: 256 }, (_, byte) => fileNumbered(byte));

/** A shorter text finds only a city of exactly that name. */
const SHORTEST_PREFIX = 3;
const MOST_FOUND = 100;

function fileNumbered(byte: number): string {
    return `${byte}.gz`;
}

/** Names that start alike share a file. */
export function cityFileOf(searchName: string): string {
    return fileNumbered(createHash('sha256').update(searchName.slice(0, SHORTEST_PREFIX)).digest().readUInt8());
}

/** A file is a run of these, largest city first. */
export function cityLineOf({ searchName, name, country, region, population, lat, lng, isMainName }: City): string {
    return `\n${[searchName, name, country, region, population, lat, lng, Number(isMainName)].join('\t')}`;
}

function cityOf(line: string): City {
    const [searchName = '', name = '', country = '', region = '', ...numbers] = line.trim().split('\t');
    const [population = 0, lat = 0, lng = 0, isMainName] = numbers.map(Number);
    return { searchName, name, country, region, population, lat, lng, isMainName: isMainName === 1 };
}

function citiesStartingWith(start: string, lines: Buffer): City[] {
    const cities = [];
    for (let at = lines.indexOf(`\n${start}`); at >= 0 && cities.length < MOST_FOUND;) {
        const end = lines.indexOf('\n', at + 1);
        cities.push(cityOf(lines.toString('utf8', at, end < 0 ? undefined : end)));
        at = lines.indexOf(`\n${start}`, at + 1);
    }
    return cities;
}

/** The largest cities of these search names and, where a name may be unfinished, those that start with it. */
export async function citiesNamed(names: Set<string>, unfinished: Set<string>): Promise<City[]> {
    const cities = [];
    const wanted = [...names].map((name) => ({ name, file: cityFileOf(name) }));
    for (const file of new Set(wanted.map((each) => each.file))) {
        const lines = await promisify(gunzip)(await readFile(new URL(file, CITY_FOLDER)));
        for (const { name } of wanted.filter((each) => each.file === file)) {
            cities.push(...citiesStartingWith(`${name}\t`, lines));
            if (unfinished.has(name) && name.length >= SHORTEST_PREFIX) cities.push(...citiesStartingWith(name, lines));
        }
    }
    return cities;
}
