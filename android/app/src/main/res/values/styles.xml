<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/link</item>
    </style>

    <!-- The launch screen stays behind the app, so that it shows until LaunchView covers it. -->
    <style name="BaseLaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/header</item>
    </style>

    <style name="LaunchTheme" parent="BaseLaunchTheme" />

</resources>
