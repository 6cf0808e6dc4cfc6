#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { version } from '../../../package.json';
import { openDatabase } from '../database/open';
import { readSettings } from '../settings';
import { resetPassword, showMail } from './accounts';
import { exitWithReason } from './failures';
import { serve } from './serve';
import { transfer } from './transfer';

const HELP = `Quietword: private on-site feedback and chat

Usage:
  quietword serve          Serve the API and the web app
  quietword backup FILE    Write all data, photos included, to a new file
  quietword restore FILE   Fill an empty database from a backup
  quietword mail [ADDRESS] Show the latest mail, with its link or code, when no SMTP_URL is set
  quietword reset-password [ADDRESS]
                           Give an operator OPERATOR_PASSWORD, or else a new one that is printed
  quietword --help | --version

The main settings, as environment variables:
  HOST, PORT       Where to listen (127.0.0.1, 3000)
  DATA_DIR         The embedded database, and mail without SMTP_URL (./data)
  DATABASE_URL     PostgreSQL 15 or newer, in place of the embedded database
  PUBLIC_URL       The address used in links (from HOST and PORT)
  OPERATOR_EMAIL, OPERATOR_PASSWORD
                   The first operator (generated, and printed once)
  SMTP_URL         Where to send mail

docs/running.md has the rest.`;

function refuseUsage(problem: string): never {
    console.error(`quietword: ${problem}. See quietword --help.`);
    process.exit(2);
}

async function main(): Promise<void> {
    const options = { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } } as const;
    const { values, positionals, tokens } = parseArgs({ options, strict: false, tokens: true });
    const [command, argument, ...extra] = positionals;
    if (values.help || command === 'help') return console.log(HELP);
    if (values.version) return console.log(version);
    for (const token of tokens) if (token.kind === 'option') refuseUsage(`There is no option ${token.rawName}`);

    if (command === 'serve') {
        if (argument !== undefined) refuseUsage('serve takes its settings from the environment');
        const settings = readSettings(process.env);
        settings.WEB_DIR ??= fileURLToPath(new URL('web', import.meta.url));
        return serve({ settings, db: await openDatabase(settings) });
    }
    if (command === 'mail' || command === 'reset-password') {
        if (extra.length > 0) refuseUsage(`${command} takes at most one ADDRESS`);
        return (command === 'mail' ? showMail : resetPassword)(readSettings(process.env), argument);
    }
    if (command !== 'backup' && command !== 'restore') {
        refuseUsage('Name a command: serve, backup, restore, mail or reset-password');
    }
    if (!argument || extra.length > 0) refuseUsage(`${command} takes one FILE`);
    return transfer(command, argument, readSettings(process.env));
}

await main().catch(exitWithReason);
