/** All of a release build that can be done without Xcode or the Android SDK. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking } from './autolinking';
import { checkBundle } from './bundles';
import { checkCodegen } from './codegen';
import { checkGradleProject, checkXcodeProject } from './projects';
import { SYSTEMS } from './tools';

async function report(name: string, check: () => string | Promise<string>) {
  try {
    console.log(`ok      ${name}: ${await check()}`);
  } catch (error) {
    console.error(`FAILED  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

const outDir = await mkdtemp(path.join(tmpdir(), 'hearthroll-phone-'));
await report('Xcode project', checkXcodeProject);
await report('Gradle project', checkGradleProject);
await report('autolinking', checkAutolinking);
await report('codegen', () => checkCodegen(outDir));
for (const system of SYSTEMS) await report(`${system} bundle`, () => checkBundle(system, outDir));
await rm(outDir, { recursive: true });
