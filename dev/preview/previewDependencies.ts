/// <reference lib="dom" />
import { version } from "../../package.json";
import { createExternalTerminalCardReader } from "../../src/components/sales/ExternalTerminalCardReader";
import type { AppDependencies } from "../../src/types/dependencies";
import PreviewDateTimePicker from "./PreviewDateTimePicker";
import PreviewMap from "./PreviewMap";
import { createScriptedCardReader } from "./scriptedCardReader";

const TOKENS_KEY = "tokens";

function downloadFile(fileName: string, content: Blob): void {
  const anchor = document.createElement("a");
  anchor.download = fileName;
  anchor.href = URL.createObjectURL(content);
  anchor.click();
}

/** Browser stand-ins for the phone's capabilities. */
export const previewDependencies: AppDependencies = {
  apiUrl: document.body.dataset.apiUrl ?? "",
  appVersion: version,
  tokenStorage: {
    readTokens: async () =>
      JSON.parse(localStorage.getItem(TOKENS_KEY) ?? "null"),
    writeTokens: async (tokens) =>
      localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
  },
  cardReader: createScriptedCardReader(createExternalTerminalCardReader()),
  MapView: PreviewMap,
  DateTimePicker: PreviewDateTimePicker,
  requestLocationPermission: async () => false,
  triggerHaptic: () => {},
  shareText: async (text) => downloadFile("shared.txt", new Blob([text])),
  shareCsv: async (fileName, content) => downloadFile(fileName, content),
  // Opening "/?link=<encoded huntdesk:// URL>" stands in for a launch by that link.
  subscribeToLinks(listener) {
    const link = new URLSearchParams(window.location.search).get("link");
    if (link) {
      window.history.replaceState(null, "", "/");
      listener(link);
    }
    return () => {};
  },
};
