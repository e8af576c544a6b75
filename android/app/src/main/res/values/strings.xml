<resources>
    <string name="app_name">RosaAurea</string>
</resources>
