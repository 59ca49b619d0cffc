import { createContext } from "react";

/** True while the enclosing form's fields cannot be edited. */
export const ReadOnlyContext = createContext(false);
