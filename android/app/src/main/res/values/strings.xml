<resources>
    <string name="app_name">Jikapay</string>
    <string name="notification_channel_name">Payments and account activity</string>
</resources>
