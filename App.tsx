import { useState } from "react";
import { StatusBar } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import BackgroundTasks from "./src/app/BackgroundTasks";
import ScreenErrorBoundary from "./src/app/ScreenErrorBoundary";
import { useTelemetry } from "./src/app/useTelemetry";
import ConfirmationProvider from "./src/components/ui/ConfirmationProvider";
import ToastHost from "./src/components/ui/ToastHost";
import { DependenciesContext } from "./src/context/DependenciesContext";
import { PaletteProvider } from "./src/context/PaletteContext";
import NavigationRoot from "./src/navigation/NavigationRoot";
import { createStore } from "./src/store/createStore";
import type { AppDependencies } from "./src/types/dependencies";

type Props = { dependencies: AppDependencies };

export default function App({ dependencies }: Props) {
  const [{ store, persistor }] = useState(() => createStore(dependencies));
  const { recordScreenView, recordError } = useTelemetry(dependencies);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          <DependenciesContext value={dependencies}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <PaletteProvider>
                  <BackgroundTasks />
                  <ScreenErrorBoundary onError={recordError}>
                    <ConfirmationProvider>
                      <NavigationRoot onScreenChange={recordScreenView} />
                    </ConfirmationProvider>
                  </ScreenErrorBoundary>
                  <ToastHost />
                </PaletteProvider>
              </PersistGate>
            </Provider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
