<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the time picker, the text cursor and the selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:textViewStyle">@style/AppTextView</item>
        <!-- The app has its own dark theme, which automatic inversion would corrupt. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- Visible until the first React frame covers it. -->
        <item name="android:windowBackground">@drawable/splash_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_logo</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/splash_background</item>
    </style>

    <!--
        Android 15 wraps by glyph bounds, while React Native measures glyph advances. A label whose
        last glyph overhangs its advance would wrap its last word onto a clipped line.
    -->
    <style name="AppTextView" parent="Widget.AppCompat.TextView">
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    </style>
</resources>
