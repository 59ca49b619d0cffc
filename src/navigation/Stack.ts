import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { StackParams } from "../types/routes";

export const Stack = createNativeStackNavigator<StackParams>();
