import { useState } from "react";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { convertToApiError } from "../../services/data/apiError";
import {
  useReviewChallengeMutation,
  type ChallengeResponse,
} from "../../services/data/generatedApi";
import { formatCount } from "../../utils/numbers";
import { showToast } from "../../utils/toast";

type ApprovalFailure = { challenge: ChallengeResponse; message: string };

type ChallengeApproval = {
  /** Stays true until the approved challenges have left the queue. */
  isApproving: boolean;
  failures: ApprovalFailure[];
  approveChallenges: (challenges: ChallengeResponse[]) => Promise<void>;
  clearFailures: () => void;
};

/** Approves each challenge at the version that the Director saw. One failure stops no other. */
export function useChallengeApproval(
  refetchQueue: () => unknown,
): ChallengeApproval {
  const { isTapBlocked, blockTaps } = useDoubleTapGuard();
  const [reviewChallenge] = useReviewChallengeMutation();
  const [isApproving, setIsApproving] = useState(false);
  const [failures, setFailures] = useState<ApprovalFailure[]>([]);

  async function approveChallenge(
    challenge: ChallengeResponse,
  ): Promise<ApprovalFailure | null> {
    const { error } = await reviewChallenge({
      challengeId: challenge.id,
      reviewChallengeRequest: {
        decision: "approved",
        version: challenge.version,
      },
    });
    return error
      ? { challenge, message: convertToApiError(error).message }
      : null;
  }

  async function approveChallenges(
    challenges: ChallengeResponse[],
  ): Promise<void> {
    blockTaps();
    setIsApproving(true);
    const results = await Promise.all(challenges.map(approveChallenge));
    const newFailures = results.filter((result) => result !== null);
    const approvedCount = challenges.length - newFailures.length;
    setFailures(newFailures);
    if (approvedCount > 0) {
      showToast(
        "success",
        `${formatCount(approvedCount, "challenge")} approved`,
      );
      await refetchQueue();
    }
    setIsApproving(false);
  }

  return {
    isApproving: isApproving || isTapBlocked,
    failures,
    approveChallenges,
    clearFailures: () => setFailures([]),
  };
}
