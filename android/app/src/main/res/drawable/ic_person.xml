<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8,7.5 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 M5,20.5 C5,16.5 7,15 10,15 H14 C17,15 19,16.5 19,20.5"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
