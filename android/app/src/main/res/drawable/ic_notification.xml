<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar icon; only its alpha channel is used. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="-12"
        android:translateY="-12">
        <path
            android:pathData="M27,69h27a10.5,10.5 0,0 0,0,-21H42a10.5,10.5 0,0 1,0,-21h15"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="butt"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19.5,69a7.5,7.5 0,1 0,15,0a7.5,7.5 0,1 0,-15,0z" />
        <path
            android:pathData="M58,27a10,10 0,1 0,20,0a10,10 0,1 0,-20,0z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4" />
    </group>
</vector>
