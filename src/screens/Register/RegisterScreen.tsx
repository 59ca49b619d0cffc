import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "react-redux";
import ApiForm, { type FormErrors } from "../../components/form/ApiForm";
import { ReadOnlyContext } from "../../components/form/ReadOnlyContext";
import QueryContent from "../../components/ui/QueryContent";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { useDependencies } from "../../context/DependenciesContext";
import { convertToApiError } from "../../services/data/apiError";
import type { AppState } from "../../store/types";
import { requireValue } from "../../utils/assertions";
import { showToast } from "../../utils/toast";
import CheckoutFooter from "./components/CheckoutFooter";
import HuntPicker from "./components/HuntPicker";
import PaymentCard from "./components/PaymentCard";
import QuantityCard from "./components/QuantityCard";
import SaleNotices from "./components/SaleNotices";
import { validateTendered, type SaleValues } from "./registerRules";
import { useCheckout } from "./useCheckout";
import { useRegisterHunts } from "./useRegisterHunts";

const INITIAL_VALUES: SaleValues = {
  quantity: 1,
  method: "cash",
  tenderedCents: "",
};

export default function RegisterScreen() {
  const navigation = useNavigation();
  const store = useStore<AppState>();
  const { triggerHaptic } = useDependencies();
  const {
    query,
    selectedHuntId,
    selectedHunt: hunt,
    selectHunt,
  } = useRegisterHunts();
  const { checkOut, canRetryCard } = useCheckout();
  const [saleCount, setSaleCount] = useState(0);
  // A forced sign-out unmounts this screen, and the seller must still learn the sale's outcome.
  const isSignedIn = () => store.getState().auth.profile !== null;

  function validateSale({
    method,
    quantity,
    tenderedCents,
  }: SaleValues): FormErrors<SaleValues> {
    return hunt && method === "cash"
      ? {
          tenderedCents: validateTendered(
            tenderedCents,
            hunt.priceCents * quantity,
            hunt,
          ),
        }
      : {};
  }

  async function submitSale(values: SaleValues): Promise<void> {
    try {
      const clientRef = await checkOut(requireValue(hunt, "hunt"), values);
      triggerHaptic("success");
      setSaleCount((count) => count + 1);
      if (isSignedIn()) {
        navigation.navigate("Receipt", { clientRef });
      } else {
        showToast("success", "Sale saved. Find it in Sales history.");
      }
    } catch (error) {
      if (!isSignedIn() || !navigation.isFocused()) {
        showToast(
          "error",
          `The sale wasn't made. ${convertToApiError(error).message}`,
        );
      }
      throw error;
    }
  }

  return (
    <ApiForm<SaleValues>
      // Each sale and each change of hunt starts an empty order.
      key={`${selectedHuntId}:${saleCount}`}
      initialValues={INITIAL_VALUES}
      validate={validateSale}
      onSubmit={submitSale}
    >
      {({ handleSubmit, submitting, submitError }) => (
        <Screen
          title="Register"
          subtitle={hunt?.locationName}
          offlineMessage="Offline — cash sales will sync later"
          actions={[
            {
              label: "Shift",
              icon: "cash-outline",
              onPress: () => navigation.navigate("Shift"),
            },
            {
              label: "Sales history",
              icon: "receipt-outline",
              onPress: () => navigation.navigate("SalesHistory"),
            },
          ]}
          footer={
            (hunt || submitError) && (
              <CheckoutFooter
                hunt={hunt}
                canRetryCard={canRetryCard}
                onSubmit={handleSubmit}
              />
            )
          }
        >
          <QueryContent query={query}>
            {(hunts) => (
              <ScrollContent onRefresh={query.refetch}>
                <ReadOnlyContext value={Boolean(submitting)}>
                  <SaleNotices />
                  <HuntPicker hunts={hunts} hunt={hunt} onSelect={selectHunt} />
                  {hunt && <QuantityCard hunt={hunt} />}
                  {hunt && <PaymentCard hunt={hunt} />}
                </ReadOnlyContext>
              </ScrollContent>
            )}
          </QueryContent>
        </Screen>
      )}
    </ApiForm>
  );
}
