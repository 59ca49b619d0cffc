import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import IconText from "../../../components/ui/IconText";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";
import {
  useListCommonWrongAnswersQuery,
  type CommonWrongAnswerResponse,
} from "../../../services/data/generatedApi";
import { formatCount, formatNumber } from "../../../utils/numbers";
import { useLiveRefetch } from "../useLiveRefetch";

type Props = { huntId: string; huntRevision: number };

/** Warns of questions with a frequent wrong answer. Renders nothing while there is none. */
export default memo(function WrongAnswers({ huntId, huntRevision }: Props) {
  const navigation = useNavigation();
  const query = useListCommonWrongAnswersQuery({ huntId });
  useLiveRefetch(query, huntRevision);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const answers = query.currentData?.items ?? [];
  const questionCount = new Set(answers.map((item) => item.challengeId)).size;

  function openEditor({
    stopId,
    challengeId,
  }: CommonWrongAnswerResponse): void {
    setIsSheetOpen(false);
    navigation.navigate("ChallengeEditor", { huntId, stopId, challengeId });
  }

  return (
    <>
      {questionCount > 0 && (
        <Notice
          tone="warning"
          message={`Frequent wrong answer on ${formatCount(questionCount, "question")}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet
          title="Frequent wrong answers"
          onClose={() => setIsSheetOpen(false)}
        >
          <AppText color="secondary">
            The clue or the stored answer may be wrong. An edited question is
            out of play until a Director approves it again.
          </AppText>
          {answers.map((answer) => (
            <ListRow
              key={`${answer.challengeId} ${answer.wrongAnswer}`}
              title={answer.challengeTitle}
              description={answer.stopTitle}
              onPress={() => openEditor(answer)}
            >
              <IconText
                icon="close-circle-outline"
                color="danger"
                text={`${formatNumber(answer.participantCount)} answered “${answer.wrongAnswer}”`}
              />
              <IconText
                icon="key-outline"
                text={`Stored answer: “${answer.expectedAnswer}”`}
              />
            </ListRow>
          ))}
        </Sheet>
      )}
    </>
  );
});
