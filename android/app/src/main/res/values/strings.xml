<resources>
    <string name="app_name">Jikapay</string>
</resources>
