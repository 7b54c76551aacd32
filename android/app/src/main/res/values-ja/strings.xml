<resources>
    <string name="app_name">ジカペイ</string>
    <string name="notification_channel_name">お取引・口座のお知らせ</string>
</resources>
