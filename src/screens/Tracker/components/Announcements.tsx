import { memo } from "react";
import Sheet from "../../../components/ui/Sheet";
import { useProfile } from "../../../context/ProfileContext";
import type {
  AnnouncementResponse,
  HuntResponse,
} from "../../../services/data/generatedApi";
import { createPagedQuery } from "../../../services/data/pagedQuery";
import { canModerateHunt } from "../trackerRules";
import { useLiveRefetch } from "../useLiveRefetch";
import AnnouncementBanner from "./AnnouncementBanner";
import AnnouncementFormSheet from "./AnnouncementFormSheet";
import AnnouncementList from "./AnnouncementList";

type Props = {
  hunt: HuntResponse;
  revision: number;
  isSheetOpen: boolean;
  onSheetOpenChange: (isSheetOpen: boolean) => void;
};

const useAnnouncementPages = createPagedQuery<AnnouncementResponse, string>({
  name: "listAnnouncementPages",
  tags: ["announcements"],
  buildRequest: (huntId) => ({ url: `/hunts/${huntId}/announcements` }),
});

/** The latest announcement as a banner, and all of them in a sheet. */
export default memo(function Announcements({
  hunt,
  revision,
  isSheetOpen,
  onSheetOpenChange,
}: Props) {
  const canModerate = canModerateHunt(hunt, useProfile().role);
  const query = useAnnouncementPages(hunt.id);
  useLiveRefetch(query, revision);
  const latestAnnouncement = query.currentData?.items[0];
  const closeSheet = () => onSheetOpenChange(false);
  const list = <AnnouncementList query={query} timezone={hunt.timezone} />;

  return (
    <>
      {latestAnnouncement && (
        <AnnouncementBanner
          announcement={latestAnnouncement}
          timezone={hunt.timezone}
          onPress={() => onSheetOpenChange(true)}
        />
      )}
      {isSheetOpen && canModerate && (
        <AnnouncementFormSheet huntId={hunt.id} onClose={closeSheet}>
          {list}
        </AnnouncementFormSheet>
      )}
      {isSheetOpen && !canModerate && (
        <Sheet title="Announcements" onClose={closeSheet}>
          {list}
        </Sheet>
      )}
    </>
  );
});
