import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/metrics";
import Skeleton from "./Skeleton";

/** A skeleton for use inside ScrollContent or QueryList, which already has its padding. */
export default function InlineSkeleton(props: ComponentProps<typeof Skeleton>) {
  return (
    <View style={styles.container}>
      <Skeleton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { margin: -spacing.lg } });
