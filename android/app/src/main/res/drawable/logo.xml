<!-- The mark of src/components/Logo.jsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M10.5,8v32M19.5,8v32M28.5,8v32M37.5,8v32"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4.4" />
    <path
        android:pathData="M4,33L44,15"
        android:strokeColor="#F5B429"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
</vector>
