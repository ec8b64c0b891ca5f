<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M14,2.5 H7 Q4.5,2.5 4.5,5 V19 Q4.5,21.5 7,21.5 H17 Q19.5,21.5 19.5,19 V8 Z M14,2.5 V8 H19.5 M8.5,13 H15.5 M8.5,17 H15.5"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
