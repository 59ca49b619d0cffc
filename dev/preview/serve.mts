// Serves the app in a browser through react-native-web.
import { readFileSync } from "node:fs";
import type { IncomingMessage, ServerResponse } from "node:http";
import path from "node:path";
import { parseArgs } from "node:util";
import Metro from "metro";
import { API_URL, PREVIEW_PORT } from "../addresses.mts";

const { values: options } = parseArgs({
  options: { production: { type: "boolean" } },
});

const FONT_FILES = [
  "src/assets/fonts/SourceSans3-Regular.ttf",
  "src/assets/fonts/SourceSans3-Semibold.ttf",
  "src/assets/fonts/SourceSans3-Bold.ttf",
  "node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf",
];

const page = readFileSync("dev/preview/index.html", "utf8")
  .replace("{{API_URL}}", API_URL)
  .replace("{{IS_DEVELOPMENT}}", String(!options.production));

function servePageAndFonts(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const pathname = request.url?.split("?")[0];
  const fontFile = FONT_FILES.find(
    (file) => pathname === `/fonts/${path.basename(file)}`,
  );
  if (pathname === "/") {
    response.setHeader("Content-Type", "text/html").end(page);
  } else if (fontFile) {
    response.end(readFileSync(fontFile));
  } else {
    next();
  }
}

const config = await Metro.loadConfig({
  config: "dev/preview/metro.config.js",
  port: PREVIEW_PORT,
});
// Metro serves any project file, so it listens on loopback only.
await Metro.runServer(config, {
  host: "127.0.0.1",
  unstable_extraMiddleware: [servePageAndFonts],
});
