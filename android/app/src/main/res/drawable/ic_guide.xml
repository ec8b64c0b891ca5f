<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,7 C11,4.5 8,4 2.5,4 V18 C8,18 11,18.5 12,21 C13,18.5 16,18 21.5,18 V4 C16,4 13,4.5 12,7 V21"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
