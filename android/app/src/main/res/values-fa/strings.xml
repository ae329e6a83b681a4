<resources>
    <string name="app_name">حوالی</string>
</resources>
