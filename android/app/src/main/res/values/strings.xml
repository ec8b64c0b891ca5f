<resources>
    <string name="app_name">Pitchkey</string>
</resources>
