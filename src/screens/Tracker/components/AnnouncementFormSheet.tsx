import type { PropsWithChildren } from "react";
import FormSheet from "../../../components/form/FormSheet";
import TextField from "../../../components/form/TextField";
import { validateRequired } from "../../../components/form/validators";
import {
  useCreateAnnouncementMutation,
  type CreateAnnouncementRequest,
} from "../../../services/data/generatedApi";

type Props = PropsWithChildren<{ huntId: string; onClose: () => void }>;

export default function AnnouncementFormSheet({
  huntId,
  onClose,
  children,
}: Props) {
  const [createAnnouncement] = useCreateAnnouncementMutation();
  return (
    <FormSheet<CreateAnnouncementRequest>
      title="Announcements"
      submitLabel="Send announcement"
      successMessage="Announcement sent"
      initialValues={{ message: "" }}
      validate={({ message }) => ({ message: validateRequired(message) })}
      onSubmit={(createAnnouncementRequest) =>
        createAnnouncement({ huntId, createAnnouncementRequest }).unwrap()
      }
      onClose={onClose}
    >
      <TextField
        name="message"
        label="Message"
        hint="Goes to everyone in this hunt and can't be taken back."
        multiline
      />
      {children}
    </FormSheet>
  );
}
