<resources>
    <string name="app_name">Hourtide</string>
</resources>
