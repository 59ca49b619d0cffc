<resources>
    <string name="app_name">Huntdesk</string>
</resources>
