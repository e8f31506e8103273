<resources>
    <string name="app_name">Outgate</string>
</resources>
