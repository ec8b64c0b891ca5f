<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="22dp"
    android:height="22dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M9,5 H20 Q22,5 22,7 V17 Q22,19 20,19 H9 L2,12 Z M11.5,9.3 L16.9,14.7 M16.9,9.3 L11.5,14.7"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
