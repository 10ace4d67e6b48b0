<resources>
    <string name="app_name">Dropline</string>
</resources>
