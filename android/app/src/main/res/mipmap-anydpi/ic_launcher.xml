<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="4" android:translateY="4">
        <path android:fillColor="@color/brand_fill" android:pathData="@string/logo_tile_path" />
        <path
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="@string/logo_pin_path" />
    </group>
</vector>
