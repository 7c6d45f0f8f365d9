<?xml version="1.0" encoding="utf-8"?>
<!-- Shown in the launcher's widget picker. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="280dp"
    android:height="140dp"
    android:viewportWidth="280"
    android:viewportHeight="140">
  <path android:fillColor="#F6D46B" android:pathData="M20,0 H70 V84 H0 V20 Q0,0 20,0 Z"/>
  <path android:fillColor="#F59A6B" android:pathData="M70,0 H140 V84 H70 Z"/>
  <path android:fillColor="#C9557A" android:pathData="M140,0 H210 V84 H140 Z"/>
  <path android:fillColor="#4E4187" android:pathData="M210,0 H260 Q280,0 280,20 V84 H210 Z"/>
  <path android:fillColor="#1A1A1A" android:pathData="M0,84 H280 V120 Q280,140 260,140 H20 Q0,140 0,120 Z"/>
  <path android:strokeColor="#FFFFFF" android:strokeWidth="10" android:strokeLineCap="round" android:pathData="M21,104 H170"/>
  <path android:strokeColor="#D4A843" android:strokeWidth="6" android:strokeLineCap="round" android:pathData="M19,122 H120"/>
</vector>
