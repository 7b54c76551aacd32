<!-- assets/logo.svg at 96dp, on the 288dp canvas that the system splash screen expects. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path
            android:fillColor="#81B0FF"
            android:pathData="M18,0 h28 a18,18 0 0 1 18,18 v28 a18,18 0 0 1 -18,18 h-28 a18,18 0 0 1 -18,-18 v-28 a18,18 0 0 1 18,-18 z" />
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
