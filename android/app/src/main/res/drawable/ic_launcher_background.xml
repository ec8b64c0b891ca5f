<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 h108 v108 h-108 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#FF1B49B8"
                android:endX="90"
                android:endY="90"
                android:startColor="#FF19A9E8"
                android:startX="18"
                android:startY="18"
                android:type="linear" />
        </aapt:attr>
    </path>
</vector>
