<!-- The glyph of assets/logo.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-5" android:translateY="-8">
        <path
            android:pathData="M38,27 v12 a10,10 0 0 1 -19,4.4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M33.2,15.5 a4.8,4.8 0 1 0 9.6,0 a4.8,4.8 0 1 0 -9.6,0 z" />
    </group>
</vector>
