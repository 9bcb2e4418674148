import assert from 'node:assert/strict';
import { findAll, reactNative, read } from './tools';

const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };
const ANDROID_MODULE = 'android/app/src/main/java/app/hearthroll';

const squeeze = (text: string) => text.replace(/\s+/g, '').replace(/,\)$/, ')');

function checkKotlin(outDir: string): number {
  const java = read(
    outDir,
    'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs',
    'NativeHearthrollSpec.java',
  );
  const signatures = (pattern: RegExp) =>
    findAll(java, pattern).map((method) =>
      squeeze(
        method.replace(
          /(@Nullable )?(\w+) (\w+)/g,
          (_all, nullable, type: string, name) =>
            `${name}:${KOTLIN_TYPES[type] ?? type}${nullable ? '?' : ''}`,
        ),
      ),
    );
  const declared = signatures(/public (?:abstract )?void (\w+\(.*\))/g);
  const kotlin = read(ANDROID_MODULE, 'module/HearthrollModule.kt');
  const written = findAll(kotlin, /override fun ((?!invalidate)\w+\([^)]*\))/g).map(squeeze);

  for (const method of signatures(/public abstract void (\w+\(.*\))/g)) {
    assert(written.includes(method), `HearthrollModule.kt lacks ${method}.`);
  }
  for (const method of written) assert(declared.includes(method), `The spec lacks ${method}.`);
  assert(
    read(ANDROID_MODULE, 'MainApplication.kt').includes('add(HearthrollPackage())'),
    'MainApplication.kt does not register the module.',
  );
  return written.length;
}

function checkObjectiveC(outDir: string): number {
  const generated = (file: string) => read(outDir, 'build/generated/ios/ReactCodegen', file);
  const signatures = (code: string) =>
    findAll(code, /^- \(void\)((?!invalidate)[^;{]+)/gm)
      .map(squeeze)
      .sort();
  const [protocol = ''] = findAll(
    generated('HearthrollSpec/HearthrollSpec.h'),
    /@protocol(.*?)@end/gs,
  );
  const bridge = read('ios/Hearthroll/Module/RCTNativeHearthroll.mm');
  assert.deepEqual(signatures(bridge), signatures(protocol));
  assert.match(generated('RCTModuleProviders.mm'), /@"NativeHearthroll": @"RCTNativeHearthroll"/);

  const swift = read('ios/Hearthroll/Module/HearthrollModule.swift');
  const selectorOf = (text: string) => findAll(text, /(^\w+|\w+(?=:))/g).join(':');
  const called = findAll(bridge, /\[_module ([^\]]+)\]/g).map(selectorOf);
  const offered = findAll(swift, /@objc public func ([^{]+)/g).map((method) =>
    selectorOf(method.replace(/_ \w+:|\[.*?\]/g, '')),
  );
  assert.deepEqual(called.sort(), offered.sort());
  return signatures(bridge).length;
}

/** Generates the module's native interfaces, and holds the written ones against them. */
export async function checkCodegen(outDir: string): Promise<string> {
  await reactNative('codegen', '--platform', 'all', '--outputPath', outDir);
  return `${checkKotlin(outDir)} Kotlin and ${checkObjectiveC(outDir)} Objective-C methods match`;
}
