import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { inApp } from '../app-dir';
import { reactNative, read, SYSTEMS, type System } from './tools';

interface Config {
  project: { android?: { packageName: string }; ios?: { xcodeProject?: { name: string } } };
  dependencies: Record<string, { platforms: Record<System, object | null> }>;
}

const IOS_ONLY = ['react-native-maps'];

/** Every dependency that has native code must be found for each system that uses it. */
export async function checkAutolinking(): Promise<string> {
  const { project, dependencies: linked } = JSON.parse(
    (await reactNative('config')).stdout,
  ) as Config;
  assert.equal(project.android?.packageName, 'app.hearthroll');
  assert.match(project.ios?.xcodeProject?.name ?? '', /^Hearthroll\./);

  const { dependencies } = JSON.parse(read('package.json')) as { dependencies: object };
  const native = Object.keys(dependencies).filter((name) =>
    ['.', '../..'].some((root) => existsSync(inApp(root, 'node_modules', name, 'android'))),
  );
  assert(native.length > 0, 'No native library was found.');
  for (const name of native) {
    for (const system of SYSTEMS) {
      const isWanted = system === 'ios' || !IOS_ONLY.includes(name);
      const isLinked = Boolean(linked[name]?.platforms[system]);
      assert.equal(isLinked, isWanted, `${name} is${isLinked ? '' : ' not'} linked for ${system}.`);
    }
  }
  return `${native.length} libraries linked`;
}
