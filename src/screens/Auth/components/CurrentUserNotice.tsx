import { useContext } from "react";
import Notice from "../../../components/ui/Notice";
import { ProfileContext } from "../../../context/ProfileContext";
import { useUnsentSaleWarning } from "../../../hooks/useUnsentSaleWarning";

/** Warns that using a link ends the current sign-in. Renders nothing while signed out. */
export default function CurrentUserNotice() {
  const profile = useContext(ProfileContext);
  const warning = useUnsentSaleWarning();
  if (!profile) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        message={`${profile.name} is signed in on this phone. Continuing signs them out.`}
      />
      {warning && <Notice tone="warning" message={warning} />}
    </>
  );
}
