<!-- The values here and in values-night come from src/theme/colors.ts. -->
<resources>
    <color name="brand">#C2410C</color>
    <color name="brand_fill">#C2410C</color>
    <color name="launch_background">#12233A</color>
</resources>
