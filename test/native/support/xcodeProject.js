import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { readText, resolvePath } from './files';

const { objects } = xcode
  .project(resolvePath('ios/RosaAurea.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

export const readPlist = fileName =>
  plist.parse(readText(`ios/RosaAurea/${fileName}`));

/** The parser stores each object's comment as a sibling string entry. */
const listObjects = type =>
  Object.values(objects[type]).filter(value => typeof value === 'object');

const removeQuotes = value => value.replaceAll('"', '');

/** Returns the project-relative paths in the `Sources` or `Resources` phase. */
export function listBuildPhaseFiles(phaseName) {
  const [phase] = listObjects(`PBX${phaseName}BuildPhase`);
  return phase.files.map(({ value: buildFileId }) => {
    const { fileRef } = objects.PBXBuildFile[buildFileId];
    return path.join(
      'ios',
      removeQuotes(objects.PBXFileReference[fileRef].path),
    );
  });
}

/** Returns the value of a setting in each configuration that defines it. */
export function listBuildSettingValues(settingName) {
  return listObjects('XCBuildConfiguration')
    .filter(({ buildSettings }) => settingName in buildSettings)
    .map(({ buildSettings }) =>
      removeQuotes(String(buildSettings[settingName])),
    );
}
