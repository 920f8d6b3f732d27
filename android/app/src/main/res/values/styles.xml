<resources xmlns:tools="http://schemas.android.com/tools">
  <!-- Dark whatever the phone's setting. -->
  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/surface</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>
</resources>
