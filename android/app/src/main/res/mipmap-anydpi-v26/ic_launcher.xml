<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background>
        <color android:color="#233E55" />
    </background>
    <foreground>
        <inset android:drawable="@drawable/logo" android:inset="27%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="29%" />
    </monochrome>
</adaptive-icon>
