<resources>
    <string name="app_name">Dukanike</string>
</resources>
