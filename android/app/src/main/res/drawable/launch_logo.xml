<!-- The logo of LaunchView.tsx, 96 dp wide, on the 288 dp canvas of an Android 12 splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="0.96"
        android:scaleY="0.96"
        android:translateX="96"
        android:translateY="92.16">
        <path
            android:fillColor="#FF10307E"
            android:pathData="M30,8 h40 a30,30 0 0,1 30,30 v40 a30,30 0 0,1 -30,30 h-40 a30,30 0 0,1 -30,-30 v-40 a30,30 0 0,1 30,-30 Z" />
        <path android:pathData="M30,0 h40 a30,30 0 0,1 30,30 v40 a30,30 0 0,1 -30,30 h-40 a30,30 0 0,1 -30,-30 v-40 a30,30 0 0,1 30,-30 Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="#FF1B49B8"
                    android:endX="100"
                    android:endY="100"
                    android:startColor="#FF19A9E8"
                    android:startX="0"
                    android:startY="0"
                    android:type="linear" />
            </aapt:attr>
        </path>
        <group
            android:scaleX="2.25"
            android:scaleY="2.25"
            android:translateX="23"
            android:translateY="23">
            <path
                android:pathData="M21.7,2.3 L14.8,21.6 L10.9,13.1 L2.4,9.2 Z M21.7,2.3 L10.9,13.1"
                android:strokeColor="#FFFFFFFF"
                android:strokeLineCap="round"
                android:strokeLineJoin="round"
                android:strokeWidth="2" />
        </group>
    </group>
</vector>
