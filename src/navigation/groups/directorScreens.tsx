import LocationAnalyticsScreen from "../../screens/Dashboard/LocationAnalyticsScreen";
import AuditLogScreen from "../../screens/Operations/AuditLogScreen";
import OperationsScreen from "../../screens/Operations/OperationsScreen";
import { Stack } from "../Stack";

export const directorScreens = (
  <Stack.Group>
    <Stack.Screen
      name="LocationAnalytics"
      component={LocationAnalyticsScreen}
    />
    <Stack.Screen name="Operations" component={OperationsScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
  </Stack.Group>
);
