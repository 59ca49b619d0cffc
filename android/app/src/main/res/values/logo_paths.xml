<!-- The shapes of BrandMark.tsx, in a 72 by 72 viewport. -->
<resources>
    <string name="logo_tile_path" translatable="false">M18,0 H54 A18,18 0 0 1 72,18 V54 A18,18 0 0 1 54,72 H18 A18,18 0 0 1 0,54 V18 A18,18 0 0 1 18,0 Z</string>
    <string name="logo_pin_path" translatable="false">M36,12 a19,19 0 0 0 -19,19 c0,13 19,30 19,30 s19,-17 19,-30 a19,19 0 0 0 -19,-19 Z M36,27.464 L40.232,23.232 A2.5,2.5 0 0 1 43.768,26.768 L39.536,31 L43.768,35.232 A2.5,2.5 0 0 1 40.232,38.768 L36,34.536 L31.768,38.768 A2.5,2.5 0 0 1 28.232,35.232 L32.464,31 L28.232,26.768 A2.5,2.5 0 0 1 31.768,23.232 Z</string>
</resources>
