<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/widget"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/week_widget_ground"
  android:orientation="vertical"
  android:padding="12dp">

  <FrameLayout
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1">

    <ImageView
      android:id="@+id/ring"
      android:layout_width="match_parent"
      android:layout_height="match_parent"
      android:importantForAccessibility="no" />

    <TextView
      android:id="@+id/count"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:layout_gravity="center"
      android:textColor="#F5F5F7"
      android:textSize="22sp"
      android:textStyle="bold" />
  </FrameLayout>

  <TextView
    android:id="@+id/streak"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginTop="8dp"
    android:gravity="center"
    android:text="@string/app_name"
    android:textColor="#F5F5F7"
    android:textSize="13sp"
    android:textStyle="bold" />
</LinearLayout>
