<!-- A 96 dp logo in the 288 dp frame of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="72" android:translateY="72">
        <path android:fillColor="@color/brand_fill" android:pathData="@string/logo_tile_path" />
        <path
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="@string/logo_pin_path" />
    </group>
</vector>
