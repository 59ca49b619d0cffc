import { useContext } from "react";
import Notice from "../../../components/ui/Notice";
import { ProfileContext } from "../../../context/ProfileContext";

/** Warns that using a link ends the current sign-in. Renders nothing while signed out. */
export default function CurrentUserNotice() {
  const profile = useContext(ProfileContext);
  if (!profile) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={`${profile.name} is signed in on this phone. Continuing signs them out.`}
    />
  );
}
