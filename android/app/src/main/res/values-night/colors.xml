<resources>
    <color name="header">#05070B</color>
    <color name="link">#6AAEFF</color>
    <color name="text">#F2F5FA</color>
    <color name="text_muted">#9AA6B8</color>
    <color name="info_text">#9CC8FF</color>
    <color name="info_fill">#16325A</color>
    <color name="accent_text">#C9B4FF</color>
    <color name="accent_fill">#2E2257</color>
    <color name="warning_text">#FFCE7A</color>
    <color name="warning_fill">#43300E</color>
    <color name="success_text">#7BE0B6</color>
    <color name="success_fill">#10382A</color>
    <color name="danger_text">#FFA3AB</color>
    <color name="danger_fill">#47181D</color>
    <color name="keyboard_background">#0C1017</color>
    <color name="keyboard_surface">#212A39</color>
    <color name="keyboard_surface_muted">#303B4E</color>
    <color name="keyboard_key">#303B4E</color>
    <color name="keyboard_key_shadow">#80000000</color>
    <color name="keyboard_function_key">#1C2431</color>
    <color name="keyboard_hint">#B9C3D2</color>
    <color name="keyboard_pressed">#40FFFFFF</color>
</resources>
