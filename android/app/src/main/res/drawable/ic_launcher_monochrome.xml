<?xml version="1.0" encoding="utf-8"?>
<!-- The themed icon; the launcher tints it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="20.4"
        android:translateY="20.4">
        <path
            android:pathData="M27,69h27a10.5,10.5 0,0 0,0,-21H42a10.5,10.5 0,0 1,0,-21h15"
            android:strokeColor="#000000"
            android:strokeLineCap="butt"
            android:strokeWidth="7" />
        <path
            android:fillColor="#000000"
            android:pathData="M19.5,69a7.5,7.5 0,1 0,15,0a7.5,7.5 0,1 0,-15,0z" />
        <path
            android:pathData="M58,27a10,10 0,1 0,20,0a10,10 0,1 0,-20,0z"
            android:strokeColor="#000000"
            android:strokeWidth="4" />
    </group>
</vector>
