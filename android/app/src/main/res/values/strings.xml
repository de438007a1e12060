<resources>
    <string name="app_name">Tallybin</string>
</resources>
