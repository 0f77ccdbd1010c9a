<resources>
    <string name="app_name">Aftermark</string>
</resources>
