<resources>
    <color name="app_background">#0B0A0C</color>
    <color name="app_gold">#D9B45B</color>
</resources>
