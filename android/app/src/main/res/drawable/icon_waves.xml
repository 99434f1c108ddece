<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#14513C" android:pathData="M0 0h108v108H0z" />
    <path android:fillColor="#14513C" android:strokeColor="#26684F" android:strokeWidth="1.4"
        android:pathData="M0 81a18 18 0 0 1 36 0v9h-36zM36 81a18 18 0 0 1 36 0v9h-36zM72 81a18 18 0 0 1 36 0v9h-36zM6 90v-9a12 12 0 0 1 24 0v9M12 90v-9a6 6 0 0 1 12 0v9M42 90v-9a12 12 0 0 1 24 0v9M48 90v-9a6 6 0 0 1 12 0v9M78 90v-9a12 12 0 0 1 24 0v9M84 90v-9a6 6 0 0 1 12 0v9" />
    <path android:fillColor="#14513C" android:strokeColor="#26684F" android:strokeWidth="1.4"
        android:pathData="M-18 90a18 18 0 0 1 36 0v9h-36zM18 90a18 18 0 0 1 36 0v9h-36zM54 90a18 18 0 0 1 36 0v9h-36zM90 90a18 18 0 0 1 36 0v9h-36zM-12 99v-9a12 12 0 0 1 24 0v9M-6 99v-9a6 6 0 0 1 12 0v9M24 99v-9a12 12 0 0 1 24 0v9M30 99v-9a6 6 0 0 1 12 0v9M60 99v-9a12 12 0 0 1 24 0v9M66 99v-9a6 6 0 0 1 12 0v9M96 99v-9a12 12 0 0 1 24 0v9M102 99v-9a6 6 0 0 1 12 0v9" />
    <path android:fillColor="#14513C" android:strokeColor="#26684F" android:strokeWidth="1.4"
        android:pathData="M0 99a18 18 0 0 1 36 0v9h-36zM36 99a18 18 0 0 1 36 0v9h-36zM72 99a18 18 0 0 1 36 0v9h-36zM6 108v-9a12 12 0 0 1 24 0v9M12 108v-9a6 6 0 0 1 12 0v9M42 108v-9a12 12 0 0 1 24 0v9M48 108v-9a6 6 0 0 1 12 0v9M78 108v-9a12 12 0 0 1 24 0v9M84 108v-9a6 6 0 0 1 12 0v9" />
    <path android:fillColor="#14513C" android:strokeColor="#26684F" android:strokeWidth="1.4"
        android:pathData="M-18 108a18 18 0 0 1 36 0v9h-36zM18 108a18 18 0 0 1 36 0v9h-36zM54 108a18 18 0 0 1 36 0v9h-36zM90 108a18 18 0 0 1 36 0v9h-36zM-12 117v-9a12 12 0 0 1 24 0v9M-6 117v-9a6 6 0 0 1 12 0v9M24 117v-9a12 12 0 0 1 24 0v9M30 117v-9a6 6 0 0 1 12 0v9M60 117v-9a12 12 0 0 1 24 0v9M66 117v-9a6 6 0 0 1 12 0v9M96 117v-9a12 12 0 0 1 24 0v9M102 117v-9a6 6 0 0 1 12 0v9" />
    <path android:fillColor="#14513C" android:strokeColor="#26684F" android:strokeWidth="1.4"
        android:pathData="M0 117a18 18 0 0 1 36 0v9h-36zM36 117a18 18 0 0 1 36 0v9h-36zM72 117a18 18 0 0 1 36 0v9h-36zM6 126v-9a12 12 0 0 1 24 0v9M12 126v-9a6 6 0 0 1 12 0v9M42 126v-9a12 12 0 0 1 24 0v9M48 126v-9a6 6 0 0 1 12 0v9M78 126v-9a12 12 0 0 1 24 0v9M84 126v-9a6 6 0 0 1 12 0v9" />
    <path android:fillColor="#14513C" android:strokeColor="#26684F" android:strokeWidth="1.4"
        android:pathData="M-18 126a18 18 0 0 1 36 0v9h-36zM18 126a18 18 0 0 1 36 0v9h-36zM54 126a18 18 0 0 1 36 0v9h-36zM90 126a18 18 0 0 1 36 0v9h-36zM-12 135v-9a12 12 0 0 1 24 0v9M-6 135v-9a6 6 0 0 1 12 0v9M24 135v-9a12 12 0 0 1 24 0v9M30 135v-9a6 6 0 0 1 12 0v9M60 135v-9a12 12 0 0 1 24 0v9M66 135v-9a6 6 0 0 1 12 0v9M96 135v-9a12 12 0 0 1 24 0v9M102 135v-9a6 6 0 0 1 12 0v9" />
</vector>
