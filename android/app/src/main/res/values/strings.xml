<resources>
    <string name="app_name">Rosa Aurea</string>
</resources>
