import { useEffect } from "react";
import { useStaffPages } from "../../hooks/useStaffPages";
import { MAX_PAGE_SIZE } from "../../services/data/pagedQuery";
import type { Option } from "../../utils/options";
import { STAFF_ROLES } from "../../services/data/staffRoles";

/** Loads every page of the staff list, because the picker searches on the device. */
export function useActorOptions(): Option<string>[] {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } =
    useStaffPages({ limit: MAX_PAGE_SIZE });

  useEffect(() => {
    if (hasNextPage && !isFetching && !error) {
      fetchNextPage?.();
    }
  }, [error, isFetching, hasNextPage, fetchNextPage]);

  return (currentData?.items ?? []).map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: STAFF_ROLES[role].label,
  }));
}
