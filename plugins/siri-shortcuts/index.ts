import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

const SWIFT_FILE_NAME = 'VoiceShortcuts.swift';
const STRINGS_FILE_NAMES = ['AppShortcuts.strings', 'Localizable.strings'];
const LANGUAGES = ['en', 'tr'];

/** The methods used from the `xcode` package, which ships no types. */
interface XcodeProject {
  addKnownRegion: (language: string) => void;
  hasFile: (filePath: string) => object | false;
  addLocalizationVariantGroup: (fileName: string) => { fileRef: string };
  addFile: (filePath: string, groupKey: string) => { fileRef: string };
  pbxFileReferenceSection: () => Record<string, { name: string }>;
}

/** Links the translations of one strings file as a variant group, as Xcode's Localize does. */
function linkStringsFile(project: XcodeProject, directory: string, fileName: string): void {
  const getFilePath = (language: string) => `${directory}/${language}.lproj/${fileName}`;
  if (LANGUAGES.some((language) => project.hasFile(getFilePath(language)))) return;

  const group = project.addLocalizationVariantGroup(fileName);
  for (const language of LANGUAGES) {
    const { fileRef } = project.addFile(getFilePath(language), group.fileRef);
    const fileReference = project.pbxFileReferenceSection()[fileRef];
    if (fileReference) fileReference.name = language;
  }
}

/** Siri finds App Intents only in the app target, so they cannot be an Expo module's pod. */
const withSiriShortcuts: ConfigPlugin = (config) => {
  config = IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: SWIFT_FILE_NAME,
    contents: readFileSync(path.join(__dirname, SWIFT_FILE_NAME), 'utf8'),
    overwrite: true,
  });
  return withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const directory = `${IOSConfig.XcodeUtils.getProjectName(projectRoot)}/Supporting`;
    cpSync(path.join(__dirname, 'strings'), path.join(platformProjectRoot, directory), {
      recursive: true,
    });

    const project = mod.modResults as XcodeProject;
    // `addLocalizationVariantGroup` adds to this group.
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
    for (const language of LANGUAGES) project.addKnownRegion(language);
    for (const fileName of STRINGS_FILE_NAMES) linkStringsFile(project, directory, fileName);
    return mod;
  });
};

export default withSiriShortcuts;
