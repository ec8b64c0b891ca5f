// CI cannot run Gradle, so these tests find the mistakes that would otherwise stop a first build.
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import {darkColors, lightColors} from '../../src/theme/colors';
import {fonts} from '../../src/theme/fonts';

const SOURCE_DIRECTORY = 'android/app/src/main/java';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const repositoryRoot = path.join(__dirname, '../..');
const readText = filePath => readFileSync(path.join(repositoryRoot, filePath), 'utf8');
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

function listFiles(directory, extension) {
  return readdirSync(path.join(repositoryRoot, directory), {recursive: true})
    .filter(name => name.endsWith(extension))
    .map(name => `${directory}/${name}`);
}

/** Every element is an array, and an attribute is a property without its `android:` prefix. */
function parseXml(filePath) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(filePath));
}

const gradleScript = readText('android/app/build.gradle');
const [manifest] = parseXml(MANIFEST_PATH).manifest;
const [application] = manifest.application;
const sourceFiles = listFiles(SOURCE_DIRECTORY, '.kt');
const sourceText = sourceFiles.map(readText).join('\n');
const xmlFiles = [MANIFEST_PATH, ...listFiles(RESOURCE_DIRECTORY, '.xml')];

/** Names such as `drawable/ic_globe`. */
function listDefinedResources() {
  const files = [...xmlFiles.slice(1), ...listFiles(RESOURCE_DIRECTORY, '.png')];
  return files.flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return type === 'values'
      ? Object.entries(parseXml(filePath).resources[0]).flatMap(([valueType, values]) =>
          values.map(({name}) => `${valueType}/${name}`),
        )
      : `${type}/${path.parse(filePath).name}`;
  });
}

describe('sources', () => {
  test('each Kotlin file is in the directory of its package', () => {
    const getPackagePath = filePath =>
      findCaptures(readText(filePath), /^package (.+)$/gm)[0].replaceAll('.', '/');

    expect(sourceFiles.map(filePath => `${SOURCE_DIRECTORY}/${getPackagePath(filePath)}`)).toEqual(
      sourceFiles.map(path.dirname),
    );
  });

  test("each of the app's classes in the manifest has a source file", () => {
    const expectedFiles = findCaptures(readText(MANIFEST_PATH), /android:name="\.([\w.]+)"/g).map(
      name => `${SOURCE_DIRECTORY}/app/pitchkey/${name.replaceAll('.', '/')}.kt`,
    );

    expect(expectedFiles).toHaveLength(3);
    expect(sourceFiles).toEqual(expect.arrayContaining(expectedFiles));
  });

  test('each import from the keyboard core names a public declaration', () => {
    const coreText = listFiles('android/keyboard-core/src/main', '.kt').map(readText).join('\n');
    const declarationPattern =
      /^(?:data |enum |sealed |const )?(?:class|interface|val|fun) (\w+)/gm;
    const importedNames = findCaptures(sourceText, /import app\.pitchkey\.keyboard\.core\.(\w+)/g);

    expect(findCaptures(coreText, declarationPattern)).toEqual(
      expect.arrayContaining(importedNames),
    );
  });

  test('each file that uses the extension property isVisible imports it', () => {
    const lacksImport = text =>
      /\bisVisible\b/.test(text) && !text.includes('import androidx.core.view.isVisible');

    expect(sourceFiles.filter(filePath => lacksImport(readText(filePath)))).toEqual([]);
  });

  test('the keyboard core is a Gradle project that the app depends on', () => {
    expect(readText('android/settings.gradle')).toContain(':keyboard-core');
    expect(gradleScript).toContain('implementation(project(":keyboard-core"))');
  });
});

describe.each([
  {moduleName: 'KeyboardBridge', packageName: 'keyboard'},
  {moduleName: 'ShareChooser', packageName: 'sharing'},
])('the TurboModule $moduleName', ({moduleName, packageName}) => {
  const spec = readText(`src/platform/native/specs/Native${moduleName}.ts`);
  const module = readText(`${SOURCE_DIRECTORY}/app/pitchkey/${packageName}/${moduleName}Module.kt`);

  test('implements every method of its spec', () => {
    expect(findCaptures(module, /override fun (\w+)\(.*promise: Promise\)/g)).toEqual(
      findCaptures(spec, /^ {2}(\w+)\(.*Promise</gm),
    );
  });

  test('imports its spec from the package that codegen writes it to', () => {
    const {javaPackageName} = packageConfig.codegenConfig.android;

    expect(module).toContain(`import ${javaPackageName}.Native${moduleName}Spec`);
  });

  test('is registered', () => {
    expect(sourceText).toContain(`Native${moduleName}Spec.NAME -> ${moduleName}Module(`);
  });
});

describe('identifiers', () => {
  test('the namespace and the application ID are app.pitchkey', () => {
    expect(findCaptures(gradleScript, /(?:namespace|applicationId) "(.+)"/g)).toEqual([
      'app.pitchkey',
      'app.pitchkey',
    ]);
  });

  test('the activity starts the component that the app registers', () => {
    expect(sourceText).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
  });
});

describe('resources', () => {
  test('every XML file is well formed', () => {
    expect(xmlFiles.filter(file => XMLValidator.validate(readText(file)) !== true)).toEqual([]);
  });

  test('every resource that the code or the XML refers to exists', () => {
    const definedResources = listDefinedResources();
    const references = [
      ...findCaptures(sourceText, /(?<!\.)\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
      // AppCompat defines the resources that start with `abc_`.
      ...findCaptures(xmlFiles.map(readText).join(), /@(\w+\/(?!abc_)\w+)/g),
      'drawable/ic_notification',
    ];

    expect(references.filter(name => !definedResources.includes(name))).toEqual([]);
  });

  test.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])("the colors in %s equal the app's theme", (directory, colors) => {
    const themeColors = {...colors, text_muted: colors.textMuted, on_brand: colors.onBrand};
    for (const [tone, {text, fill}] of Object.entries(colors.tones)) {
      Object.assign(themeColors, {[`${tone}_text`]: text, [`${tone}_fill`]: fill});
    }
    const resourceColors = parseXml(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`)
      .resources[0].color.filter(({name}) => !name.startsWith('keyboard_'))
      .map(color => [color.name, color['#text']]);

    expect(themeColors).toMatchObject(Object.fromEntries(resourceColors));
  });

  test('Gradle copies an installed file for each font of the app and the keyboard', () => {
    const copiedFonts = findCaptures(gradleScript, /packageDirectory, "(.+\.ttf)"/g)
      .filter(file =>
        existsSync(path.join(repositoryRoot, 'node_modules/@expo-google-fonts/poppins', file)),
      )
      .map(file => path.parse(file).name.replace(/_\d+/, '-'));

    expect(copiedFonts).toEqual(Object.values(fonts));
    expect(copiedFonts).toEqual(
      expect.arrayContaining(findCaptures(sourceText, /loadFont\("(.+)"\)/g)),
    );
  });
});

describe('manifest', () => {
  test('the input method is declared so that only the system can bind to it', () => {
    expect(application.service).toContainEqual(
      expect.objectContaining({
        exported: 'true',
        permission: 'android.permission.BIND_INPUT_METHOD',
        'intent-filter': [{action: [{name: 'android.view.InputMethod'}]}],
        'meta-data': [{name: 'android.view.im', resource: '@xml/input_method'}],
      }),
    );
  });

  test('the input method supports switching to the next keyboard', () => {
    const [inputMethod] = parseXml(`${RESOURCE_DIRECTORY}/xml/input_method.xml`)['input-method'];

    expect(inputMethod.supportsSwitchingToNextInputMethod).toBe('true');
  });

  test('the app opens invite links and its own scheme, and no tracked link', () => {
    expect(application.activity[0]['intent-filter'].flatMap(({data}) => data ?? [])).toEqual([
      {scheme: 'https', host: '${serverHost}', pathPrefix: '/join/'},
      {scheme: 'pitchkey'},
    ]);
    expect(gradleScript).toContain('manifestPlaceholders["serverHost"] = serverUrl.host');
  });

  test('the app asks only for the network, notifications and the microphone', () => {
    const permissions = manifest['uses-permission'].filter(({node}) => node !== 'remove');

    expect(permissions.map(({name}) => name.replace('android.permission.', ''))).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
    ]);
  });

  test('backups are off', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test('cleartext traffic depends on the build type', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });
});

describe('release build', () => {
  test('it is signed with the release key', () => {
    expect(findCaptures(gradleScript, /release \{\s+signingConfig (\S+)/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('it verifies the server address and the signing properties first', () => {
    expect(gradleScript).toMatch(/"preReleaseBuild".+dependsOn\(verifyReleaseSettings\)/);
  });
});
