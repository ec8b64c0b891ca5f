<resources>

    <style name="LaunchTheme" parent="BaseLaunchTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground">@color/header</item>
    </style>

</resources>
