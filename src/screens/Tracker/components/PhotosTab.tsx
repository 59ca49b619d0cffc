import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import QueryList from "../../../components/list/QueryList";
import Button from "../../../components/ui/Button";
import EmptyView from "../../../components/ui/EmptyView";
import type {
  CompletionDetailResponse,
  HuntResponse,
  ParticipantResponse,
} from "../../../services/data/generatedApi";
import { createPagedQuery } from "../../../services/data/pagedQuery";
import { layout } from "../../../theme/layout";
import { spacing } from "../../../theme/metrics";
import { RANKING_REFETCH_DELAY_MS, useLiveRefetch } from "../useLiveRefetch";
import PhotoCard from "./PhotoCard";
import PhotoViewer from "./PhotoViewer";

type Props = { hunt: HuntResponse; ranking: ParticipantResponse[] };

/** The second cell of the last row is undefined when the photo count is odd. */
type GridRow = { id: number; cells: (CompletionDetailResponse | undefined)[] };

const usePhotoPages = createPagedQuery<CompletionDetailResponse, string>({
  name: "listPhotoPages",
  tags: ["participants"],
  buildRequest: (huntId) => ({ url: `/hunts/${huntId}/photos` }),
});

function buildGridRows(photos: CompletionDetailResponse[]): GridRow[] {
  return Array.from({ length: Math.ceil(photos.length / 2) }, (_, index) => ({
    id: index,
    cells: [photos[2 * index], photos[2 * index + 1]],
  }));
}

export default function PhotosTab({ hunt, ranking }: Props) {
  const navigation = useNavigation();
  const query = usePhotoPages(hunt.id);
  useLiveRefetch(query, ranking, RANKING_REFETCH_DELAY_MS);
  const [openPhoto, setOpenPhoto] = useState<CompletionDetailResponse | null>(
    null,
  );
  const currentData = query.currentData && {
    items: buildGridRows(query.currentData.items),
  };

  function openParticipant(participantId: string): void {
    setOpenPhoto(null);
    navigation.navigate("ParticipantDetail", {
      huntId: hunt.id,
      participantId,
    });
  }

  return (
    <>
      <QueryList
        query={{ ...query, currentData }}
        emptyView={
          <EmptyView
            icon="images-outline"
            title="No photos yet"
            message="Pictures from photo and pose challenges appear here."
          />
        }
        renderItem={({ cells }) => (
          <View style={styles.gridRow}>
            {cells.map((completion, index) => (
              <View key={index} style={layout.fill}>
                {completion && (
                  <PhotoCard
                    completion={completion}
                    timezone={hunt.timezone}
                    onOpen={setOpenPhoto}
                  />
                )}
              </View>
            ))}
          </View>
        )}
      />
      {openPhoto && (
        <PhotoViewer
          completion={openPhoto}
          timezone={hunt.timezone}
          onClose={() => setOpenPhoto(null)}
        >
          <Button
            label="Open participant"
            icon="person-outline"
            onPress={() => openParticipant(openPhoto.participantId)}
          />
        </PhotoViewer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gridRow: { flexDirection: "row", gap: spacing.md },
});
