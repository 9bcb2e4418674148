import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import { inApp } from '../app-dir';
import { findAll, packageDir, read } from './tools';

interface ProjectObject {
  isa: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  buildSettings?: Record<string, unknown>;
}

const filesIn = (folder: string, pattern: RegExp) =>
  readdirSync(inApp(folder), { recursive: true, encoding: 'utf8' }).filter((file) =>
    pattern.test(file),
  );

const adapters = () =>
  filesIn('src/platform', /^[\w-]+\.tsx?$/)
    .map((file) => read('src/platform', file))
    .join('\n');

/** What would otherwise show only in Xcode, or only on a phone. */
export function checkXcodeProject(): string {
  const objects = parseProject(read('ios/Hearthroll.xcodeproj/project.pbxproj'))
    .objects as unknown as Record<string, ProjectObject>;
  const built = Object.values(objects)
    .filter(({ isa }) => /^PBX(Sources|Resources)BuildPhase$/.test(isa))
    .flatMap(({ files = [] }) => files)
    .map((id) => path.basename(objects[objects[id]?.fileRef ?? '']?.path ?? id));
  const onDisk = filesIn('ios/Hearthroll', /\.(swift|mm|xcassets|xcprivacy|xcstrings)$/);
  assert.deepEqual(built.sort(), onDisk.map((file) => path.basename(file)).sort());

  const { version } = JSON.parse(read('package.json')) as { version: string };
  const versions = Object.values(objects).flatMap(
    (each) => each.buildSettings?.MARKETING_VERSION ?? [],
  );
  assert.deepEqual(versions, [version, version], `Xcode's version must be ${version}.`);

  assert(
    'NSPrivacyAccessedAPITypes' in
      Object(plist.parse(read('ios/Hearthroll/PrivacyInfo.xcprivacy'))),
  );
  const info = plist.parse(read('ios/Hearthroll/Info.plist')) as plist.PlistObject;
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
    ...findAll(adapters(), /'(com\.transistorsoft\.[\w.]+)'/g),
  ]);
  assert(
    read('ios/Hearthroll/AppDelegate.swift').includes('sharedInstance().didFinishLaunching()'),
    'The app must register its background tasks as it launches.',
  );
  return `builds all ${built.length} sources and resources`;
}

/** What would otherwise show only in Gradle, or only on a phone. */
export function checkGradleProject(): string {
  const gradle = read('android/app/build.gradle');
  const [nodeModules = ''] = findAll(gradle, /nodeModules = file\("(.+)"\)/g);
  const paths = [
    ...findAll(gradle, /\$nodeModules\/([^"%]+)/g).map((file) =>
      inApp('android/app', nodeModules, file),
    ),
    ...findAll(read('android/settings.gradle'), /includeBuild\(.(.+?).\)/g).map((folder) =>
      inApp('android', folder),
    ),
  ];
  for (const each of paths) assert(existsSync(each), `Gradle would not find ${each}.`);

  assert.deepEqual(
    findAll(gradle, /frescoVersion = "(.+)"/g),
    findAll(read(packageDir('react-native'), 'gradle/libs.versions.toml'), /^fresco = "(.+)"/gm),
  );

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = findAll(adapters(), /'(android\.permission\.\w+)'/g);
  for (const name of asked) assert(manifest.includes(`"${name}"`), `The manifest lacks ${name}.`);
  return `finds ${paths.length} paths and declares the ${asked.length} permissions that the app asks for`;
}
