<!-- Lucide's scan-line icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/accent"
        android:pathData="M2,24 a22,22 0 1 0 44,0 a22,22 0 1 0 -44,0 z" />
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M3,7 V5 a2,2 0 0 1 2,-2 h2 M17,3 h2 a2,2 0 0 1 2,2 v2 M21,17 v2 a2,2 0 0 1 -2,2 h-2 M7,21 H5 a2,2 0 0 1 -2,-2 v-2 M7,12 h10"
            android:strokeColor="@color/background"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
