import type { FallbackProps } from "react-error-boundary";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Card from "../components/ui/Card";
import EmptyView from "../components/ui/EmptyView";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { fixedColors } from "../theme/colors";
import { spacing } from "../theme/metrics";

const TITLE = "This screen stopped working";

export default function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  useAnnouncement(TITLE);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <EmptyView
            icon="construct-outline"
            title={TITLE}
            message="Everything you saved is safe, and so are sales waiting to sync."
            action={{
              label: "Back to start",
              icon: "home-outline",
              onPress: resetErrorBoundary,
            }}
          />
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.header },
  content: { flexGrow: 1, justifyContent: "center", padding: spacing.lg },
  card: { padding: 0 },
});
