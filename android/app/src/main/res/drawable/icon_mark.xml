<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:strokeColor="#F6F2E9" android:strokeWidth="3.4"
        android:strokeLineCap="round" android:strokeLineJoin="round"
        android:pathData="M35 44v-5a4 4 0 0 1 4-4h5M64 35h5a4 4 0 0 1 4 4v5M73 64v5a4 4 0 0 1-4 4h-5M44 73h-5a4 4 0 0 1-4-4v-5M46.5 43.5L54 54l7.5-10.5M54 54v11.5M47.5 54.5h13M47.5 60h13" />
</vector>
