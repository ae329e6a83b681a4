<resources>
    <string name="app_name">Havali</string>
</resources>
