import ChallengeEditorScreen from "../../screens/Challenges/ChallengeEditorScreen";
import RejectedChallengesScreen from "../../screens/Challenges/RejectedChallengesScreen";
import HuntDetailScreen from "../../screens/Hunts/HuntDetailScreen";
import HuntEditorScreen from "../../screens/Hunts/HuntEditorScreen";
import StopEditorScreen from "../../screens/Stops/StopEditorScreen";
import { Stack } from "../Stack";

export const huntScreens = (
  <Stack.Group>
    <Stack.Screen name="HuntDetail" component={HuntDetailScreen} />
    <Stack.Screen name="HuntEditor" component={HuntEditorScreen} />
    <Stack.Screen name="StopEditor" component={StopEditorScreen} />
    <Stack.Screen name="ChallengeEditor" component={ChallengeEditorScreen} />
    <Stack.Screen
      name="RejectedChallenges"
      component={RejectedChallengesScreen}
    />
  </Stack.Group>
);
