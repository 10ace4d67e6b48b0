<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Tints the system's date and time dialogs and the text cursor. -->
        <item name="colorAccent">@color/primary</item>
        <item name="android:statusBarColor">@color/header</item>
        <item name="android:windowLightStatusBar">false</item>
        <!-- Visible until React Native draws its first frame. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/header</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>
    </style>

</resources>
