<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="72" android:viewportHeight="72">
  <path
    android:pathData="M12,67V32C12,19 23,12 36,5C49,12 60,19 60,32V67ZM36,5V67"
    android:strokeColor="@android:color/white"
    android:strokeWidth="5"
    android:strokeLineJoin="round" />
  <path
    android:pathData="M26,42a3,3 0,1 0,6 0a3,3 0,1 0,-6 0M40,42a3,3 0,1 0,6 0a3,3 0,1 0,-6 0"
    android:fillColor="@android:color/white" />
</vector>
