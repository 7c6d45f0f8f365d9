// Runs the native build steps that need no SDK: autolinking, codegen and the release bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const MAX_BYTECODE_MEGABYTES = 6.5;
const HERMES_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

function runCommand(commandLine) {
  const [command, ...commandArguments] = commandLine.split(' ');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(command, commandArguments, { stdio: 'inherit', env });
}

function buildPlatform(platform) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(
    `node node_modules/react-native/scripts/generate-codegen-artifacts.js -p . -t ${platform} -o ${outputDirectory}/codegen`,
  );
  runCommand(
    `npx expo export:embed --platform ${platform} --dev false --entry-file index.js --bundle-output ${bundlePath}`,
  );
  // As in both release builds, the debug information goes to a source map that is not shipped.
  runCommand(
    `${hermesCompiler} -O -w -output-source-map -emit-binary -out ${bytecodePath} ${bundlePath}`,
  );

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(`${bytecodePath} exceeds MAX_BYTECODE_MEGABYTES (${MAX_BYTECODE_MEGABYTES})`);
  }
}

runCommand('npx expo-modules-autolinking verify');
buildPlatform('android');
buildPlatform('ios');
