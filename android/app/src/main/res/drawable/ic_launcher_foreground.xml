<!-- The glyph of assets/logo.svg. Its 64 units fill the visible 72dp of the adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M38,27 v12 a10,10 0 0 1 -19,4.4"
            android:strokeColor="#1A1A1A"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M33.2,15.5 a4.8,4.8 0 1 0 9.6,0 a4.8,4.8 0 1 0 -9.6,0 z" />
    </group>
</vector>
