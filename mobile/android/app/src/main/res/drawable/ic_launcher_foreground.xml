<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="26" android:translateY="26">
        <path
            android:pathData="M24 4.5a19.5 19.5 0 1 0 0 39a19.5 19.5 0 1 0 0-39Z M24 12.5V23l6.6 3.2"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M6 31.5C10.5 27.6 16 28 22 31.6S34.5 36.4 42 31.5A19.5 19.5 0 0 1 6 31.5Z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
