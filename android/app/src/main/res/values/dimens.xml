<resources>
    <dimen name="keyboard_body_height">236dp</dimen>
    <dimen name="keyboard_key_row_height">50dp</dimen>
</resources>
