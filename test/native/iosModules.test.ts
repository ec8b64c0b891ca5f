import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {codegenConfig} from '../../package.json';
import {readIosFile} from './xcodeProject';

function listMethodSignatures(objectiveC) {
  return objectiveC.match(/^- \(void\)[^;{]+/gm).map(text => text.replace(/\s+/g, ' ').trim());
}

function generateSpecHeader() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pitchkey-codegen-'));
  const options = ['--platform', 'ios', '--source', 'library', '--outputPath', outputDirectory];
  try {
    execFileSync('npx', ['react-native', 'codegen', ...options]);
    const {name} = codegenConfig;
    return readFileSync(
      path.join(outputDirectory, `build/generated/ios/ReactCodegen/${name}/${name}.h`),
      'utf8',
    );
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

let specHeader;

beforeAll(() => {
  specHeader = generateSpecHeader();
});

describe.each([
  {moduleName: 'IncomingLinks', protocolName: 'NativeIncomingLinksSpec'},
  {moduleName: 'KeyboardBridge', protocolName: 'NativeKeyboardBridgeSpec'},
  {moduleName: 'StoreKitBilling', protocolName: 'NativeStoreKitSpec'},
])('the TurboModule $moduleName', ({moduleName, protocolName}) => {
  const className = codegenConfig.ios.modulesProvider[moduleName];
  const source = readIosFile(`Pitchkey/Modules/${className}.mm`);

  test('implements each method of its generated protocol', () => {
    const [protocol] = specHeader.match(new RegExp(`@protocol ${protocolName}[^@]+`));

    expect(source).toMatch(new RegExp(`@interface ${className} : \\w+ <${protocolName}`));
    expect(listMethodSignatures(source)).toEqual(
      expect.arrayContaining(listMethodSignatures(protocol)),
    );
  });

  test('calls only selectors that its Swift class exports', () => {
    const calls = [...source.matchAll(new RegExp(`\\[${moduleName} (\\w+:[^[]*)`, 'g'))];
    const swiftSource = readIosFile(`Pitchkey/Modules/${moduleName}.swift`);

    expect(calls).not.toHaveLength(0);
    for (const [, call] of calls) {
      expect(swiftSource).toContain(`@objc(${call.match(/\w+:/g).join('')})`);
    }
  });
});
