<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <solid android:color="#0B0B0E" />
  <corners android:radius="20dp" />
</shape>
