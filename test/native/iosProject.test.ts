import {existsSync} from 'node:fs';
import path from 'node:path';
import {serverUrl} from '../../app.json';
import {fonts} from '../../src/theme/fonts';
import {
  iosDirectory,
  listSourceFiles,
  objectsById,
  pathsByFileId,
  readIosFile,
  readPlist,
  readTarget,
} from './xcodeProject';

const PLUG_INS_DESTINATION = 13;

const app = readTarget('Pitchkey');
const keyboard = readTarget('PitchkeyKeyboard');

function getSharedIdentifier(name) {
  const source = readIosFile('KeyboardCore/Sources/KeyboardCore/Storage/SharedIdentifiers.swift');
  return source.match(new RegExp(`let ${name} = "(.+)"`))[1];
}

function listFontPaths(target) {
  return target.resourcePaths.filter(file => file.endsWith('.ttf'));
}

/** `Poppins_600SemiBold.ttf` holds the font `Poppins-SemiBold`. */
function listFontNames(target) {
  return listFontPaths(target).map(file => path.basename(file, '.ttf').replace(/_\d+/, '-'));
}

test('every object that the project refers to is defined', () => {
  const ids = readIosFile('Pitchkey.xcodeproj/project.pbxproj').match(/\b[0-9A-F]{24}\b/g);

  expect(ids.filter(id => !objectsById[id])).toEqual([]);
});

describe.each([app, keyboard])('the target $name', target => {
  test('compiles exactly the sources of its directory and of Shared', () => {
    const expectedPaths = [target.name, 'Shared'].flatMap(listSourceFiles);

    expect([...target.sourcePaths].sort()).toEqual(expectedPaths.sort());
  });

  test('copies only resources that exist', () => {
    const isMissing = file => !existsSync(path.join(iosDirectory, file));

    expect(target.resourcePaths.filter(isMissing)).toEqual([]);
  });

  test('registers the fonts that it copies', () => {
    expect(target.info.UIAppFonts).toEqual(listFontPaths(target).map(file => path.basename(file)));
  });

  test('has a privacy manifest that declares no tracking', () => {
    const manifestPath = `${target.name}/PrivacyInfo.xcprivacy`;

    expect(target.resourcePaths).toContain(manifestPath);
    expect(readPlist(manifestPath).NSPrivacyTracking).toBe(false);
  });

  test('belongs to the App Group that the code uses', () => {
    expect(target.entitlements['com.apple.security.application-groups']).toEqual([
      getSharedIdentifier('appGroup'),
    ]);
  });

  test.each(['PRODUCT_BUNDLE_IDENTIFIER', 'CODE_SIGN_ENTITLEMENTS', 'INFOPLIST_FILE'])(
    'has one %s for both configurations',
    name => expect(target.debug[name]).toBe(target.release[name]),
  );
});

describe('the keyboard', () => {
  test('is built before the app and embedded in it', () => {
    expect(app.dependencyNames).toEqual([keyboard.name]);
    expect(app.copiedPaths).toEqual(['PitchkeyKeyboard.appex']);
    expect(app.copyPhase.dstSubfolderSpec).toBe(PLUG_INS_DESTINATION);
  });

  test("has a bundle identifier under the app's", () => {
    expect(app.release.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.pitchkey');
    expect(keyboard.release.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.pitchkey.keyboard');
  });

  test.each(['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION', 'IPHONEOS_DEPLOYMENT_TARGET'])(
    "has the app's %s",
    name => expect(keyboard.release).toHaveProperty(name, app.release[name]),
  );

  test('links the local package and nothing else', () => {
    expect(keyboard.linkedNames).toEqual(['KeyboardCore']);
    expect(Object.values(pathsByFileId)).toContain('KeyboardCore');
  });

  test('is a keyboard extension that requests Full Access', () => {
    expect(keyboard.info.NSExtension).toMatchObject({
      NSExtensionPointIdentifier: 'com.apple.keyboard-service',
      NSExtensionAttributes: {RequestsOpenAccess: true},
    });
  });

  test('declares its principal class', () => {
    const [, className] = keyboard.info.NSExtension.NSExtensionPrincipalClass.split('.');

    expect(readIosFile(`PitchkeyKeyboard/${className}.swift`)).toContain(
      `class ${className}: UIInputViewController`,
    );
  });

  test('reads the keychain item that the app writes', () => {
    const service = getSharedIdentifier('keychainService');
    const accessGroup = getSharedIdentifier('appGroup');

    expect(readIosFile('../src/platform/native/tokenStorage.ts')).toContain(
      `{service: '${service}', accessGroup: '${accessGroup}'}`,
    );
  });

  test('copies the fonts of its theme', () => {
    const themeFontNames = readIosFile('PitchkeyKeyboard/Theme.swift').match(/Poppins-\w+/g);

    expect(new Set(listFontNames(keyboard))).toEqual(new Set(themeFontNames));
  });
});

describe('the app', () => {
  test('links the local package', () => {
    expect(app.linkedNames).toContain('KeyboardCore');
  });

  test('copies the fonts of its theme', () => {
    expect(listFontNames(app)).toEqual(Object.values(fonts));
  });

  test('bundles the development entry point in Debug only', () => {
    expect([app.debug.ENTRY_FILE, app.release.ENTRY_FILE]).toEqual(['dev/index.ts', undefined]);
  });

  test('declares its scene delegate', () => {
    const {UISceneConfigurations} = app.info.UIApplicationSceneManifest;
    const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, className] = configuration.UISceneDelegateClassName.split('.');

    expect(readIosFile(`Pitchkey/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test('opens invite links', () => {
    expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['pitchkey']);
    expect(app.entitlements['com.apple.developer.associated-domains']).toEqual([
      `applinks:${new URL(serverUrl).host}`,
    ]);
  });

  test('describes each permission that the Podfile sets up', () => {
    const [, list] = readIosFile('Podfile').match(/setup_permissions\(\[(.+)\]\)/);

    for (const permission of list.match(/\w+/g)) {
      expect(app.info[`NS${permission}UsageDescription`]).toMatch(/^Pitchkey /);
    }
  });

  test('permits background fetch', () => {
    expect(app.info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });
});
