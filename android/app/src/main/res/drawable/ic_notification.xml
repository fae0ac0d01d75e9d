<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2,11 Q5.5,15 7.5,21 Q8.5,18.6 9.8,16.8"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <group android:rotation="40" android:translateX="15" android:translateY="9">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M-0.7,-6.96 A7,7 0,0 0,-0.7 6.96 Q2.9,0 -0.7,-6.96 Z M0.9,-6.94 A7,7 0,0 1,0.9 6.94 Q4.3,0 0.9,-6.94 Z" />
    </group>
</vector>
