import SaleDetailScreen from "../../screens/Sales/SaleDetailScreen";
import SalesHistoryScreen from "../../screens/Sales/SalesHistoryScreen";
import SalesReportScreen from "../../screens/Sales/SalesReportScreen";
import ShiftScreen from "../../screens/Sales/ShiftScreen";
import { Stack } from "../Stack";

export const salesScreens = (
  <Stack.Group>
    <Stack.Screen name="SalesHistory" component={SalesHistoryScreen} />
    <Stack.Screen name="SaleDetail" component={SaleDetailScreen} />
    <Stack.Screen name="SalesReport" component={SalesReportScreen} />
    <Stack.Screen name="Shift" component={ShiftScreen} />
  </Stack.Group>
);
