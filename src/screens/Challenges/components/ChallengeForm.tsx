import FormScreen from "../../../components/form/FormScreen";
import {
  validateRequired,
  validateWholeNumber,
} from "../../../components/form/validators";
import ScrollContent from "../../../components/ui/ScrollContent";
import { useEditSnapshot } from "../../../hooks/useEditSnapshot";
import {
  useCreateChallengeMutation,
  useDeleteChallengeMutation,
  useGetHuntQuery,
  useUpdateChallengeMutation,
  type ChallengeResponse,
  type ChallengeType,
} from "../../../services/data/generatedApi";
import { getHuntReadOnlyReason } from "../../../services/data/huntStatus";
import { requireValue } from "../../../utils/assertions";
import { parseWholeNumber } from "../../../utils/numbers";
import ChallengeFields from "./ChallengeFields";
import ReviewStatusNotice from "./ReviewStatusNotice";

type Props = {
  title: string;
  huntId: string;
  stopId: string;
  challenge: ChallengeResponse | undefined;
};

type ChallengeValues = {
  title: string;
  type: ChallengeType;
  instructions: string;
  answer: string;
  xp: string;
};

const DEFAULT_XP = 50;

function getChallengeValues(
  challenge: ChallengeResponse | undefined,
): ChallengeValues {
  const {
    title = "",
    type = "photo",
    instructions = "",
    answer,
    xp = DEFAULT_XP,
  } = challenge ?? {};
  return { title, type, instructions, answer: answer ?? "", xp: String(xp) };
}

export default function ChallengeForm({
  title,
  huntId,
  stopId,
  challenge,
}: Props) {
  const hunt = useGetHuntQuery({ huntId }).data;
  const { snapshot, ...snapshotHandlers } = useEditSnapshot(challenge);
  const [createChallenge] = useCreateChallengeMutation();
  const [updateChallenge] = useUpdateChallengeMutation();
  const [deleteChallenge] = useDeleteChallengeMutation();

  function saveChallenge(
    values: ChallengeValues,
    isDraft: boolean,
  ): Promise<ChallengeResponse> {
    const request = {
      ...values,
      answer: values.type === "question" ? values.answer : null,
      xp: requireValue(parseWholeNumber(values.xp), "xp"),
      isDraft,
    };
    return snapshot
      ? updateChallenge({
          challengeId: snapshot.id,
          updateChallengeRequest: { ...request, version: snapshot.version },
        }).unwrap()
      : createChallenge({ stopId, createChallengeRequest: request }).unwrap();
  }

  return (
    <FormScreen
      {...snapshotHandlers}
      title={title}
      subtitle={challenge?.stopTitle ?? hunt?.name}
      initialValues={getChallengeValues(snapshot)}
      validate={(values) => ({
        title: validateRequired(values.title),
        xp: validateWholeNumber(values.xp),
      })}
      readOnlyReason={hunt && getHuntReadOnlyReason(hunt)}
      deletion={
        challenge && {
          recordName: "challenge",
          consequence: "It is removed from its stop.",
          onDelete: () =>
            deleteChallenge({ challengeId: challenge.id }).unwrap(),
        }
      }
      successMessage="Saved and sent for review"
      onSubmit={(values) => saveChallenge(values, false)}
      alternativeSubmission={{
        submitLabel: "Save as draft",
        successMessage: "Draft saved",
        onSubmit: (values) => saveChallenge(values, true),
      }}
    >
      <ScrollContent>
        {challenge && <ReviewStatusNotice challenge={challenge} />}
        <ChallengeFields />
      </ScrollContent>
    </FormScreen>
  );
}
