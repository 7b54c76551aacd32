<resources>
    <string name="app_name">Jikapay</string>
    <string name="notification_channel_name">Payments and account activity</string>
    <string name="shortcut_scan">Scan</string>
    <string name="shortcut_show_code">Show Code</string>
</resources>
