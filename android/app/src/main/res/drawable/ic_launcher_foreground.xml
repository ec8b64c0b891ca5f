<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.7"
        android:scaleY="1.7"
        android:translateX="32.5"
        android:translateY="34.5">
        <path
            android:pathData="M21.7,2.3 L14.8,21.6 L10.9,13.1 L2.4,9.2 Z M21.7,2.3 L10.9,13.1"
            android:strokeColor="#FFFFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
