<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg at 96 dp, on the 288 dp canvas of the Android 12 splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="96"
        android:translateY="96">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M26,0h44a26,26 0,0 1,26,26v44a26,26 0,0 1,-26,26H26a26,26 0,0 1,-26,-26V26a26,26 0,0 1,26,-26z" />
        <path
            android:pathData="M27,69h27a10.5,10.5 0,0 0,0,-21H42a10.5,10.5 0,0 1,0,-21h18"
            android:strokeColor="#085CA7"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#085CA7"
            android:pathData="M19.5,69a7.5,7.5 0,1 0,15,0a7.5,7.5 0,1 0,-15,0z" />
        <path
            android:fillColor="#FFC105"
            android:pathData="M58,27a10,10 0,1 0,20,0a10,10 0,1 0,-20,0z"
            android:strokeColor="#085CA7"
            android:strokeWidth="4" />
    </group>
</vector>
