<resources>
    <string name="app_name">QRペイ</string>
</resources>
