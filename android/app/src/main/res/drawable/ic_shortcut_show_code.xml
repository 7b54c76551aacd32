<!-- Lucide's qr-code icon. -->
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
            android:pathData="M3,3 h5 v5 h-5 z M16,3 h5 v5 h-5 z M3,16 h5 v5 h-5 z M21,16 h-3 a2,2 0 0 0 -2,2 v3 M21,21 v0.01 M12,7 v3 a2,2 0 0 1 -2,2 H7 M3,12 h0.01 M12,3 h0.01 M12,16 v0.01 M16,12 h1 M21,12 v0.01 M12,21 v-1"
            android:strokeColor="@color/background"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
