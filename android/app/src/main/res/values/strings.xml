<resources>
  <string name="app_name">خِزانة</string>
</resources>
