<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="144" android:viewportHeight="144">
  <group android:translateX="36" android:translateY="35">
    <path
      android:pathData="M12,67V32C12,19 23,12 36,5C49,12 60,19 60,32V67ZM36,5V67"
      android:strokeColor="@color/accent"
      android:strokeWidth="3"
      android:strokeLineJoin="round" />
    <path
      android:pathData="M26,42a3,3 0,1 0,6 0a3,3 0,1 0,-6 0M40,42a3,3 0,1 0,6 0a3,3 0,1 0,-6 0"
      android:fillColor="@color/accent" />
  </group>
</vector>
