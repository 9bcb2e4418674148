<resources>
    <string name="app_name">Hearthroll</string>
</resources>
