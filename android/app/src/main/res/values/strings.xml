<resources>
    <string name="app_name">Flyleaf</string>
</resources>
