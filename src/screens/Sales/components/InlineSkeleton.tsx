import { StyleSheet, View } from "react-native";
import Skeleton from "../../../components/ui/Skeleton";
import { spacing } from "../../../theme/metrics";

/** A skeleton for use inside ScrollContent, which already has its padding. */
export default function InlineSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton />
    </View>
  );
}

const styles = StyleSheet.create({ container: { margin: -spacing.lg } });
