<resources>
    <dimen name="keyboard_body_height">164dp</dimen>
    <dimen name="keyboard_key_row_height">44dp</dimen>
</resources>
