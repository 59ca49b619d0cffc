const NATIVE_LIBRARIES = [
  "@react-native-community/datetimepicker",
  "react-native-config",
  "react-native-device-info",
  "react-native-haptic-feedback",
  "react-native-keychain",
  "react-native-maps",
  "react-native-permissions",
  "react-native-share",
];

/** Forbids `files` to import from dev/, from `directories` and from `libraries`. */
function restrictImports(files, directories, libraries = NATIVE_LIBRARIES) {
  const patterns = ["dev", ...directories].map((name) => `**/${name}/**`);
  return {
    files,
    rules: {
      "no-restricted-imports": ["error", { paths: libraries, patterns }],
    },
  };
}

const SCREEN_LAYERS = ["app", "screens"];
const COMPONENT_LAYERS = [...SCREEN_LAYERS, "components", "context", "hooks"];

module.exports = {
  root: true,
  extends: "@react-native",
  ignorePatterns: ["/android", "/build", "/ios", "/server", "generatedApi.ts"],
  overrides: [
    {
      files: ["*.mjs", "*.mts"],
      parser: "@typescript-eslint/parser",
      env: { node: true },
    },
    {
      files: ["App.tsx", "src/**"],
      rules: {
        "@typescript-eslint/no-explicit-any": "error",
        "react-native/no-color-literals": "error",
        "no-restricted-properties": [
          "error",
          ...["supportedValuesOf", "RelativeTimeFormat", "PluralRules"].map(
            (property) => ({
              object: "Intl",
              property,
              message: "Hermes does not implement it.",
            }),
          ),
          {
            property: "formatToParts",
            message: "Hermes on iOS does not implement it for numbers.",
          },
        ],
        "no-restricted-syntax": [
          "error",
          {
            selector: "Property[key.name=/^(notation|signDisplay)$/]",
            message:
              "Hermes on iOS does not implement this NumberFormat option.",
          },
        ],
      },
    },
    restrictImports(["App.tsx", "index.js", "src/**"], []),
    restrictImports(["src/{components,context,hooks}/**"], SCREEN_LAYERS),
    restrictImports(["src/store/**"], COMPONENT_LAYERS),
    restrictImports(["src/services/**"], [...COMPONENT_LAYERS, "store"]),
    restrictImports(
      ["src/services/native/**"],
      [...COMPONENT_LAYERS, "store"],
      [],
    ),
    restrictImports(
      ["src/{theme,utils}/**"],
      [...COMPONENT_LAYERS, "store", "services"],
    ),
  ],
};
