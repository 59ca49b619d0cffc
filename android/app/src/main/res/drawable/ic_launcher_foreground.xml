<!-- The X is a cutout, so this also serves as the monochrome layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="@string/logo_pin_path" />
    </group>
</vector>
