<resources>
    <!-- The colors without the prefix keyboard_ are those of src/theme/colors.ts. -->
    <color name="header">#141922</color>
    <color name="primary">#1463D6</color>
    <color name="on_brand">#FFFFFF</color>
    <color name="link">#1463D6</color>
    <color name="text">#141922</color>
    <color name="text_muted">#5B6678</color>
    <color name="info_text">#0F55BD</color>
    <color name="info_fill">#E2EEFF</color>
    <color name="accent_text">#6234C9</color>
    <color name="accent_fill">#EFE8FF</color>
    <color name="warning_text">#8A5200</color>
    <color name="warning_fill">#FFF0D6</color>
    <color name="success_text">#0A6F4B</color>
    <color name="success_fill">#DDF6EA</color>
    <color name="danger_text">#B4232F</color>
    <color name="danger_fill">#FFE6E8</color>
    <color name="keyboard_background">#DCE2EB</color>
    <color name="keyboard_surface">#FFFFFF</color>
    <color name="keyboard_surface_muted">#EEF3F8</color>
    <color name="keyboard_key">#FFFFFF</color>
    <color name="keyboard_key_shadow">#40141922</color>
    <color name="keyboard_function_key">#B8C0CE</color>
    <color name="keyboard_hint">#4A5567</color>
    <color name="keyboard_pressed">#40141922</color>
</resources>
