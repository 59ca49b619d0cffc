import { useProfile } from "../context/ProfileContext";
import type {
  ChallengeResponse,
  ListChallengesApiArg,
} from "../services/data/generatedApi";
import { createPagedQuery, type ListResult } from "../services/data/pagedQuery";

export const useChallengePages = createPagedQuery<
  ChallengeResponse,
  ListChallengesApiArg
>({
  name: "listChallengePages",
  tags: ["hunts"],
  buildRequest: (params) => ({ url: "/challenges", params }),
});

export function useOwnRejectedChallenges(): ListResult<ChallengeResponse> {
  return useChallengePages({ status: "rejected", authorId: useProfile().id });
}
