<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="app.pitchkey.MainActivity"
    android:supportsSwitchingToNextInputMethod="true">
    <subtype
        android:imeSubtypeLocale="en_US"
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/keyboard_language"
        android:languageTag="en-US" />
</input-method>
