<resources>
    <string name="app_name">Wattmile</string>
</resources>
