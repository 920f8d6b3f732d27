<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/surface" />
  <item android:drawable="@drawable/mark" android:gravity="center" android:width="144dp" android:height="144dp" />
</layer-list>
