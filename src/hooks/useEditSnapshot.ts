import { useState } from "react";

type EditSnapshot<Versioned> = {
  snapshot: Versioned | undefined;
  onDirtyChange: (isDirty: boolean) => void;
  onVersionConflict: () => void;
};

/**
 * Holds the version of `latest` that the user is editing; pass the handlers to FormScreen. Once
 * the form is dirty, only a reported conflict advances it. Otherwise a background refetch would
 * let the next save overwrite a colleague's change unnoticed.
 */
export function useEditSnapshot<Versioned extends { version: number }>(
  latest: Versioned | undefined,
): EditSnapshot<Versioned> {
  const [snapshot, setSnapshot] = useState(latest);
  const [isDirty, setIsDirty] = useState(false);
  const [hasConflict, setHasConflict] = useState(false);
  if (
    latest &&
    latest.version !== snapshot?.version &&
    (!isDirty || hasConflict)
  ) {
    setSnapshot(latest);
    setHasConflict(false);
  }
  return {
    snapshot,
    onDirtyChange: setIsDirty,
    onVersionConflict: () => setHasConflict(true),
  };
}
