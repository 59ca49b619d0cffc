import { skipToken } from "@reduxjs/toolkit/query/react";
import LoadingScreen from "../../components/ui/LoadingScreen";
import { useGetChallengeQuery } from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import ChallengeForm from "./components/ChallengeForm";

export default function ChallengeEditorScreen({
  route,
}: StackScreenProps<"ChallengeEditor">) {
  const { huntId, stopId, challengeId } = route.params;
  const challenge = useGetChallengeQuery(
    challengeId ? { challengeId } : skipToken,
  );
  const title = challengeId ? "Edit challenge" : "New challenge";

  if (challengeId && !challenge.currentData) {
    return <LoadingScreen title={title} query={challenge} />;
  }
  return (
    <ChallengeForm
      title={title}
      huntId={huntId}
      stopId={stopId}
      challenge={challenge.currentData}
    />
  );
}
