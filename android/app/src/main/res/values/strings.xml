<resources>
    <string name="app_name" translatable="false">Doble Play</string>
</resources>
