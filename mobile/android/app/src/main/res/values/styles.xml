<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <!-- Android 12 and later ignore the drawable and center the launcher icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    </style>
</resources>
