<!-- Android 12 and later draw this at 288 dp, which gives the mark the 96 dp of launch_screen.xml. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="33.33%" />
