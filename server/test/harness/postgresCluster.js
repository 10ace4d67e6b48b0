import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

function readCommandOutput(command, args) {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

/** Debian keeps the server's programs off PATH, where `pg_config` finds them. */
export function findPostgresProgram(name) {
  try {
    const path = join(readCommandOutput('pg_config', ['--bindir']), name);
    return existsSync(path) ? path : name;
  } catch {
    return name;
  }
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function getOwner() {
  if (process.getuid() !== 0) {
    return { uid: process.getuid(), gid: process.getgid() };
  }
  return {
    uid: Number(readCommandOutput('id', ['-u', 'nobody'])),
    gid: Number(readCommandOutput('id', ['-g', 'nobody'])),
  };
}

/**
 * Starts a cluster with default settings in a temporary directory. It listens
 * only on a socket in that directory, so it cannot be confused with another.
 */
export async function startPostgresCluster() {
  const directory = mkdtempSync(join(tmpdir(), 'dropline-postgres-'));
  const dataDirectory = join(directory, 'data');
  const owner = getOwner();
  chownSync(directory, owner.uid, owner.gid);
  const pgCtl = findPostgresProgram('pg_ctl');
  const options = {
    ...owner,
    cwd: directory,
    env: { PATH: process.env.PATH, PGDATA: dataDirectory, LC_ALL: 'C' },
  };

  // Synchronous, so that an exit handler can call it.
  function remove() {
    if (existsSync(join(dataDirectory, 'postmaster.pid'))) {
      execFileSync(pgCtl, ['stop', '--mode=immediate'], options);
    }
    rmSync(directory, { recursive: true, force: true });
  }
  process.once('exit', remove);

  await execFileAsync(
    findPostgresProgram('initdb'),
    ['--username=dropline', '--auth=trust', '--encoding=UTF8', '--no-sync'],
    options,
  );
  await appendFile(
    join(dataDirectory, 'postgresql.conf'),
    `listen_addresses = ''\nunix_socket_directories = '${directory}'\n`,
  );
  await execFileAsync(pgCtl, ['start', '--log=postgres.log'], options);

  return {
    databaseUrl: `postgres://dropline@localhost:5432/postgres?host=${encodeURIComponent(directory)}`,
    remove,
    /** Aborts every backend without a checkpoint, which forces crash recovery. */
    restartImmediately: () =>
      execFileAsync(
        pgCtl,
        ['restart', '--mode=immediate', '--log=postgres.log'],
        options,
      ),
  };
}
