// Installs what is missing, then runs scripts/NAME.ts. It is plain JavaScript, since a fresh clone has no tsx yet.
// package.json calls it through `exec` where it serves, because a shell in between would swallow SIGTERM.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, realpathSync, unlinkSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const name = process.argv[2];

function install(folder) {
    const stampFile = join(folder, 'node_modules', '.installed');
    const lockFile = join(folder, 'package-lock.json');
    const stamp = createHash('sha256')
        .update(process.versions.modules)
        .update(readFileSync(existsSync(lockFile) ? lockFile : join(folder, 'package.json')))
        .digest('hex');
    if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

    console.error('Installing packages. The first time takes a few minutes.');
    const verb = existsSync(lockFile) && !existsSync(join(folder, 'node_modules')) ? 'ci' : 'install --no-save';
    // The npm that called this may be packing, or installing globally; this install must inherit neither.
    const own = '--include=dev --no-global --location=project --no-dry-run --no-json --prefix=.';
    const command = `npm ${verb} ${own} --no-audit --no-fund --loglevel=error`;
    if (spawnSync(command, { cwd: folder, shell: true, stdio: ['ignore', 2, 2] }).status !== 0) process.exit(1);
    writeFileSync(stampFile, stamp);
}

/**
 * For a global install from git, npm links its temporary clone into the global folder, and would then unpack the
 * package through that link, into a folder that it deletes. prepare.ts finishes the repair.
 */
function unlinkTemporaryClone(prefix) {
    const link = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', 'quietword');
    if (!existsSync(link) || realpathSync(link) !== realpathSync(root)) return;
    unlinkSync(link);
    mkdirSync(link);
    writeFileSync(join(root, '.global-folder'), link);
}

// `prepare` must build for an install from git. npm also calls it after installing the dependencies of a checkout or
// of its own clone, where nothing needs building yet.
if (name === 'prepare') {
    const { npm_config_global: global, npm_config_global_prefix: prefix, INIT_CWD: startedIn = '' } = process.env;
    const inNpmsClone = Boolean(process.env._PACOTE_NO_PREPARE_) && relative(startedIn, root) === '';
    if (inNpmsClone && global === 'true') unlinkTemporaryClone(prefix);
    if (inNpmsClone || (global !== 'true' && relative(process.env.npm_config_local_prefix ?? '', root) === '')) {
        process.exit(0);
    }
}

install(root);
if (name === 'bench' && !['browser', 'card'].includes(process.argv[3])) install(join(root, 'bench'));
(await import('tsx/esm/api')).register();
await import('../server/tools/cities.ts');
await import(`./${name}.ts`);
