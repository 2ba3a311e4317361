<resources>
    <string name="app_name">Pitchlight</string>
</resources>
