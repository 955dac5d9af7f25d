// Writes the licences of the packages that ship in the app. It runs after every install, so the
// Licences screen always describes the installed versions.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/screens/Licences/licences.generated.json');
const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

/** Dependencies of Expo and React Native that run only on the build machine. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro|metro-config|plist|prebuild-config|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin|metro.*)$/,
  /^@types\//,
  /^(@expo\/expo-modules-macros-plugin|chalk|hermes-compiler|tinyglobby|xml2js)$/,
  /^(babel-.*|commander|expo-build-properties|expo-modules-autolinking|metro-source-map|ws|yargs)$/,
];

function readManifest(directory) {
  return JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Follows Node's lookup, since `require.resolve` fails for a package that hides its manifest. */
function findPackageDirectory(name, fromDirectory) {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  if (fs.existsSync(candidate)) {
    return candidate;
  }
  if (fromDirectory === path.dirname(fromDirectory)) {
    throw new Error(`The package ${name} is not installed`);
  }
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

function collectDependencies(directory, packageDirectories) {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (BUILD_TOOLS.some((pattern) => pattern.test(name))) {
      continue;
    }
    const packageDirectory = findPackageDirectory(name, directory);
    if (!packageDirectories.has(packageDirectory)) {
      packageDirectories.add(packageDirectory);
      collectDependencies(packageDirectory, packageDirectories);
    }
  }
  return packageDirectories;
}

function describePackage(directory) {
  const { name, version, license = 'See text' } = readManifest(directory);
  const text = fs
    .readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8').trim())
    .join('\n\n');
  return { name, version, licence: license, text };
}

const packages = [...collectDependencies(ROOT_DIRECTORY, new Set())].map(describePackage);
const uniquePackages = new Map(packages.map((entry) => [`${entry.name} ${entry.version}`, entry]));
const sortedPackages = [...uniquePackages.keys()].sort().map((key) => uniquePackages.get(key));
fs.writeFileSync(OUTPUT_PATH, JSON.stringify(sortedPackages));
