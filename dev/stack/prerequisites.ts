import { execa } from 'execa';
import pg from 'pg';
import which from 'which';

const CONNECT_TIMEOUT_MS = 30_000;

const runs = async (program: string, versionFlag: string) =>
  !(await execa(program, [versionFlag], { reject: false })).failed;

async function checkPrograms(): Promise<string[]> {
  const checks = {
    'Java is missing: install Java 17 or later, which Firebase’s emulators run on.': runs(
      'java',
      '-version',
    ),
    'The Firebase CLI is missing: install it with `npm install -g firebase-tools@14`.': which(
      'firebase',
      { nothrow: true },
    ),
    'ffmpeg is missing: install ffmpeg 5.1 or later, with its ffprobe, libx264 and libzimg.':
      Promise.all([runs('ffmpeg', '-version'), runs('ffprobe', '-version')]).then((found) =>
        found.every(Boolean),
      ),
    'Perl is missing: install Perl 5, which ExifTool runs on.': runs('perl', '-v'),
  };
  const passed = await Promise.all(Object.values(checks));
  return Object.keys(checks).filter((_, index) => !passed[index]);
}

async function checkDatabase(url: string): Promise<string[]> {
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url.replace('@/', '@localhost/'))) {
    return [
      'DATABASE_URL is not an address: set it to postgres://USER:PASSWORD@HOST:PORT/postgres.',
    ];
  }
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const server = `PostgreSQL at ${client.host}:${client.port}`;
  const role = client.user ?? '';
  const asAdmin = (sql: string) => `\`sudo -u postgres psql -c "${sql}"\``;
  try {
    await client.connect();
    const { rows } = await client.query<{ allowed: boolean }>(
      'select rolcreatedb or rolsuper as allowed from pg_roles where rolname = current_user',
    );
    if (rows[0]?.allowed) return [];
    return [
      `The role ${role} may not create databases: run ${asAdmin(`alter role ${role} createdb`)}.`,
    ];
  } catch (error) {
    const { message, code = '' } = error as NodeJS.ErrnoException;
    // Class 28 is a refused sign-in. PostgreSQL does not tell a missing role from a wrong password.
    if (code.startsWith('28')) {
      const password = client.password === role ? role : '…';
      const command = asAdmin(`create role ${role} login createdb password '${password}'`);
      return [`${server} refuses the role ${role}: run ${command}, or set DATABASE_URL.`];
    }
    if (error instanceof pg.DatabaseError || message.startsWith('SASL')) {
      return [`${server} refuses the connection (${message}): set DATABASE_URL.`];
    }
    return [
      `${server} does not answer: install and start PostgreSQL 15 or later, or set DATABASE_URL.`,
    ];
  } finally {
    await client.end();
  }
}

/** One line for each thing that is missing, saying what to install, start or set. */
export async function missingPrerequisites(databaseUrl: string): Promise<string[]> {
  return (await Promise.all([checkDatabase(databaseUrl), checkPrograms()])).flat();
}

/** Some common builds lack it. All else works without, so it does not hold the stack back. */
export async function adviceOnFfmpeg(): Promise<string | undefined> {
  const { stdout } = await execa('ffmpeg', ['-filters']);
  if (stdout.includes(' zscale ')) return undefined;
  return 'This ffmpeg has no zscale filter, so HDR videos get no playback copy: install one with libzimg.';
}
