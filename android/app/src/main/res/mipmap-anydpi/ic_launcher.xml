<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/icon_waves" />
    <item android:drawable="@drawable/icon_mark" />
</layer-list>
