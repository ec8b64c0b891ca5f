<resources>
    <string name="app_name">Pitchkey</string>
    <string name="keyboard_language">English</string>
    <string name="keyboard_search">Search</string>
    <string name="keyboard_name">Name</string>
    <string name="keyboard_clear_field">Clear %1$s</string>
    <string name="keyboard_retry">Try again</string>
    <string name="keyboard_dismiss">Dismiss</string>
    <string name="keyboard_dismiss_person">Dismiss %1$s</string>
    <string name="keyboard_sending">Sending</string>
    <string name="keyboard_loading">Loading</string>
</resources>
