// Checks what a release build takes from JavaScript, on a machine without Xcode or the Android SDK.
import { spawnSync } from "node:child_process";
import { globSync, mkdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["android", "ios"] as const;
type Platform = (typeof PLATFORMS)[number];

type AutolinkingConfig = {
  dependencies: Partial<
    Record<string, { platforms: Record<Platform, object | null> }>
  >;
};

type IndexSourceMap = { sections: { map: { sources: string[] } }[] };

const OUTPUT_DIRECTORY = "build/bundles";
const FORBIDDEN_DIRECTORIES = ["dev/", "node_modules/react-native-web/"];
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === "darwin" ? "osx" : "linux64"}-bin/hermesc`;

/** Returns the standard output, or exits if `command` fails. */
function runCommand(command: string, commandArguments: string[]): string {
  const { status, stdout, error } = spawnSync(command, commandArguments, {
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
  if (status !== 0) {
    console.error(
      error ??
        `${command} ${commandArguments.join(" ")} exited with status ${status}`,
    );
    process.exit(1);
  }
  return stdout;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

/** Autolinking skips a native library that only another package depends on. */
function checkAutolinking(): void {
  const { dependencies }: AutolinkingConfig = JSON.parse(
    runCommand("npx", ["react-native", "config"]),
  );
  const podspecs = globSync(["*/*.podspec", "@*/*/*.podspec"], {
    cwd: "node_modules",
  });
  const libraries = new Set(podspecs.map((podspec) => path.dirname(podspec)));
  libraries.delete("react-native");

  for (const platform of PLATFORMS) {
    const unlinkedLibraries = [...libraries].filter(
      (library) => !dependencies[library]?.platforms[platform],
    );
    if (unlinkedLibraries.length > 0) {
      reportFailure(
        `${platform}: autolinking misses ${unlinkedLibraries.join(", ")}`,
      );
    } else {
      console.log(`${platform}: ${libraries.size} native libraries autolinked`);
    }
  }
}

/** Uses the flags of React Native's Gradle plugin and of react-native-xcode.sh. */
function buildBundle(platform: Platform): {
  modulePaths: string[];
  byteCount: number;
} {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runCommand("npx", [
    "react-native",
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    "--max-workers=2",
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC, [
    "-w",
    "-O",
    "-emit-binary",
    "-output-source-map",
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const { sections }: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, "utf8"),
  );
  return {
    modulePaths: sections
      .flatMap(({ map }) => map.sources)
      .map((source) => path.relative(".", source)),
    byteCount: statSync(bytecodePath).size,
  };
}

function checkBundle(platform: Platform): void {
  const { modulePaths, byteCount } = buildBundle(platform);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode from ${modulePaths.length} modules`,
  );
  for (const directory of FORBIDDEN_DIRECTORIES) {
    const forbiddenPath = modulePaths.find((modulePath) =>
      modulePath.startsWith(directory),
    );
    if (forbiddenPath) {
      reportFailure(
        `${platform}: a release bundle must contain nothing from ${directory}, got ${forbiddenPath}`,
      );
    }
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkBundle);
