<resources>
    <string name="app_name">QR Pay</string>
</resources>
