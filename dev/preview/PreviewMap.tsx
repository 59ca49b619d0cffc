import { useState, type MouseEvent } from "react";
import { StyleSheet, View } from "react-native";
import { darkColors, lightColors } from "../../src/theme/colors";
import type { Coordinates, MapViewProps } from "../../src/types/dependencies";

const METERS_PER_LATITUDE_DEGREE = 111_320;
const BLOCK_SIZE = 44;

/** Draws markers and circles to scale on a grid, in place of Google's tiles. */
export default function PreviewMap({
  region,
  markers,
  isDark,
  onSelectCoordinates,
}: MapViewProps) {
  const colors = isDark ? darkColors : lightColors;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const longitudeScale = Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerDegree = Math.min(
    height / region.latDelta,
    width / (region.lngDelta * longitudeScale),
  );

  function projectCoordinates({ lat, lng }: Coordinates): {
    left: number;
    top: number;
  } {
    return {
      left: width / 2 + (lng - region.lng) * longitudeScale * pixelsPerDegree,
      top: height / 2 - (lat - region.lat) * pixelsPerDegree,
    };
  }

  function handleClick({ nativeEvent }: MouseEvent): void {
    onSelectCoordinates?.({
      lat: region.lat - (nativeEvent.offsetY - height / 2) / pixelsPerDegree,
      lng:
        region.lng +
        (nativeEvent.offsetX - width / 2) / pixelsPerDegree / longitudeScale,
    });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <svg
        role="img"
        aria-label="Map"
        width={width}
        height={height}
        onClick={handleClick}
      >
        <rect width={width} height={height} fill={colors.skeleton} />
        {Array.from({ length: Math.ceil(width / BLOCK_SIZE) }, (_, index) => (
          <path
            key={index}
            d={`M${(index + 0.5) * BLOCK_SIZE} 0V${height}M0 ${(index + 0.5) * BLOCK_SIZE}H${width}`}
            stroke={colors.background}
            strokeWidth={4}
          />
        ))}
        {markers.map((marker) => {
          const { left, top } = projectCoordinates(marker);
          const radius =
            ((marker.radiusM ?? 0) / METERS_PER_LATITUDE_DEGREE) *
            pixelsPerDegree;
          return (
            <circle
              key={marker.id}
              cx={left}
              cy={top}
              r={radius}
              fill={colors.mapCircleFill}
              stroke={colors.brandFill}
            />
          );
        })}
      </svg>
      {markers.map((marker) => (
        <View
          key={marker.id}
          aria-label={marker.label}
          style={[styles.marker, projectCoordinates(marker)]}
        >
          {marker.content}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    pointerEvents: "none",
    transform: "translate(-50%, -50%)",
  },
});
