import type {
  ListStaffApiArg,
  StaffResponse,
} from "../services/data/generatedApi";
import { createPagedQuery } from "../services/data/pagedQuery";

export const useStaffPages = createPagedQuery<StaffResponse, ListStaffApiArg>({
  name: "listStaffPages",
  tags: ["staff"],
  buildRequest: (params) => ({ url: "/staff", params }),
});
