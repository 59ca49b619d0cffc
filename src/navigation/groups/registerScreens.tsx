import ReceiptScreen from "../../screens/Register/ReceiptScreen";
import { Stack } from "../Stack";

export const registerScreens = (
  <Stack.Group>
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
  </Stack.Group>
);
