import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';

export const iosDirectory = path.resolve(__dirname, '../../ios');

const {project} = xcode
  .project(path.join(iosDirectory, 'Pitchkey.xcodeproj/project.pbxproj'))
  .parseSync().hash;

export const objectsById = Object.assign({}, ...Object.values(project.objects));
const rootObject = objectsById[project.rootObject];

/** Paths are relative to `ios/`. */
export function readIosFile(filePath: string) {
  return readFileSync(path.join(iosDirectory, filePath), 'utf8');
}

export function readPlist(filePath: string) {
  return plist.parse(readIosFile(filePath));
}

export function listSourceFiles(directory: string) {
  return readdirSync(path.join(iosDirectory, directory), {recursive: true})
    .filter(file => /\.(swift|mm?)$/.test(file))
    .map(file => path.join(directory, file));
}

/** The parser keeps the quotes of string values. */
function unquote(value) {
  return typeof value === 'string' ? value.replace(/^"|"$/g, '') : value;
}

function resolveReferences(references = []) {
  return references.map(({value}) => objectsById[value]);
}

function listPathEntries(id: string, parentPath = '') {
  const object = objectsById[id];
  const objectPath = path.join(parentPath, unquote(object.path ?? ''));
  return object.children
    ? object.children.flatMap(({value}) => listPathEntries(value, objectPath))
    : [[id, objectPath]];
}

export const pathsByFileId = Object.fromEntries(listPathEntries(rootObject.mainGroup));

function getOwnSettings(owner, configurationName: string) {
  const {buildSettings} = resolveReferences(
    objectsById[owner.buildConfigurationList].buildConfigurations,
  ).find(({name}) => name === configurationName);
  return Object.fromEntries(
    Object.entries(buildSettings).map(([name, value]) => [name, unquote(value)]),
  );
}

export function readTarget(targetName: string) {
  const target = resolveReferences(rootObject.targets).find(({name}) => name === targetName);
  const findPhase = isa => resolveReferences(target.buildPhases).find(phase => phase.isa === isa);
  const listBuildFiles = isa => resolveReferences(findPhase(isa)?.files);
  const listPaths = isa => listBuildFiles(isa).map(({fileRef}) => pathsByFileId[fileRef]);
  const getSettings = configurationName => ({
    ...getOwnSettings(rootObject, configurationName),
    ...getOwnSettings(target, configurationName),
  });
  const release = getSettings('Release');
  return {
    name: targetName,
    debug: getSettings('Debug'),
    release,
    info: readPlist(release.INFOPLIST_FILE),
    entitlements: readPlist(release.CODE_SIGN_ENTITLEMENTS),
    sourcePaths: listPaths('PBXSourcesBuildPhase'),
    resourcePaths: listPaths('PBXResourcesBuildPhase'),
    copyPhase: findPhase('PBXCopyFilesBuildPhase'),
    copiedPaths: listPaths('PBXCopyFilesBuildPhase'),
    linkedNames: listBuildFiles('PBXFrameworksBuildPhase').map(({fileRef, productRef}) =>
      productRef ? objectsById[productRef].productName : pathsByFileId[fileRef],
    ),
    dependencyNames: resolveReferences(target.dependencies).map(
      dependency => objectsById[dependency.target].name,
    ),
  };
}
