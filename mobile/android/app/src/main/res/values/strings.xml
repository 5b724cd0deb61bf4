<resources>
    <string name="app_name">Stayline</string>
    <string name="tracking_restart_title">Automatic tracking</string>
    <string name="tracking_restart_description">Checking whether tracking is on.</string>
</resources>
