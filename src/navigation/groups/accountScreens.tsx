import ChangePasswordScreen from "../../screens/Auth/ChangePasswordScreen";
import LocationEditorScreen from "../../screens/Locations/LocationEditorScreen";
import LocationsScreen from "../../screens/Locations/LocationsScreen";
import StaffEditorScreen from "../../screens/Staff/StaffEditorScreen";
import StaffScreen from "../../screens/Staff/StaffScreen";
import { Stack } from "../Stack";

export const accountScreens = (
  <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
);

export const companyScreens = (
  <Stack.Group>
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="StaffEditor" component={StaffEditorScreen} />
    <Stack.Screen name="Locations" component={LocationsScreen} />
    <Stack.Screen name="LocationEditor" component={LocationEditorScreen} />
  </Stack.Group>
);
