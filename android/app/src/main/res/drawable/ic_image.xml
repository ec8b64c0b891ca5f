<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5.5,3.5 H18.5 Q20.5,3.5 20.5,5.5 V18.5 Q20.5,20.5 18.5,20.5 H5.5 Q3.5,20.5 3.5,18.5 V5.5 Q3.5,3.5 5.5,3.5 Z M7.5,9 a1.5,1.5 0 1,0 3,0 a1.5,1.5 0 1,0 -3,0 M6.5,20.5 L15.5,11.5 L20.5,16"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
