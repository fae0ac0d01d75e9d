<resources>
    <string name="app_name">Tappa</string>
</resources>
