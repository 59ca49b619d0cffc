import { createContext, useContext } from "react";
import type { AppDependencies } from "../types/dependencies";
import { requireValue } from "../utils/assertions";

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return requireValue(useContext(DependenciesContext), "DependenciesContext");
}
