<resources>
    <string name="app_name">ジカペイ</string>
    <string name="notification_channel_name">お取引・口座のお知らせ</string>
    <string name="shortcut_scan">スキャン</string>
    <string name="shortcut_show_code">コード表示</string>
</resources>
