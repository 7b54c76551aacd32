<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_show_code"
        android:shortcutId="show_code"
        android:shortcutShortLabel="@string/shortcut_show_code">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="jikapay://show-code"
            android:targetClass="jp.jikapay.app.ShortcutActivity"
            android:targetPackage="jp.jikapay.app" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_scan"
        android:shortcutId="scan"
        android:shortcutShortLabel="@string/shortcut_scan">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="jikapay://scan"
            android:targetClass="jp.jikapay.app.ShortcutActivity"
            android:targetPackage="jp.jikapay.app" />
    </shortcut>
</shortcuts>
