<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5,3.5 H19 Q21.5,3.5 21.5,6 V15.5 Q21.5,18 19,18 H7 L2.5,21.5 V6 Q2.5,3.5 5,3.5 Z M7.5,8.5 H16.5 M7.5,13 H13"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
