import LiveTrackerScreen from "../../screens/Tracker/LiveTrackerScreen";
import ParticipantDetailScreen from "../../screens/Tracker/ParticipantDetailScreen";
import { Stack } from "../Stack";

export const trackerScreens = (
  <Stack.Group>
    <Stack.Screen name="LiveTracker" component={LiveTrackerScreen} />
    <Stack.Screen
      name="ParticipantDetail"
      component={ParticipantDetailScreen}
    />
  </Stack.Group>
);
