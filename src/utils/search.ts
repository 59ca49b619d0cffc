function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** True if `text` contains every word of `search`, ignoring case, accents and apostrophe style. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
