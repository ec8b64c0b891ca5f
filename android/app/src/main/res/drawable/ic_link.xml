<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M11,6.5 L13,4.5 A4.6,4.6 0 0,1 19.5,11 L17.5,13 M13,17.5 L11,19.5 A4.6,4.6 0 0,1 4.5,13 L6.5,11 M9,15 L15,9"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
