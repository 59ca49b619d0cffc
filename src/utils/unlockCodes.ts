/** Returns a label that a screen reader spells out: "Unlock code A, B, C, D, 2, 3, 4, 5". */
export function formatCodeLabel(code: string): string {
  return `Unlock code ${[...code].join(", ")}`;
}
